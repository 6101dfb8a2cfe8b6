import {ActivityIndicator, View} from 'react-native';
import {
  COLORS,
  GRADIENTS,
  MAX_CONTROL_TEXT_SCALE,
} from '../../../constants/theme';
import AppText from '../AppText';
import Gradient from '../Gradient';
import Icon from '../Icon';
import Touchable from '../Touchable';
import styles from './style';

const VARIANTS = {
  primary: {color: 'black', textVariant: 'button'},
  primaryDisabled: {color: 'muted', textVariant: 'button'},
  secondary: {color: 'text', textVariant: 'row'},
  tinted: {color: 'iconTint', textVariant: 'row'},
  danger: {color: 'white', textVariant: 'row'},
  link: {color: 'accent', textVariant: 'row'},
};

/** A labeled button. While `isBusy` it shows a spinner and ignores presses. */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  background,
  style,
  ...touchableProps
}) => {
  // Translucent orange looks brown, so a disabled primary button is gray.
  const appearance =
    variant === 'primary' && disabled && !isBusy ? 'primaryDisabled' : variant;
  const {color, textVariant} = VARIANTS[appearance];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[appearance], isBusy && styles.busy, style]}
      {...touchableProps}>
      {appearance === 'primary' && (
        <View style={styles.primaryFill}>
          <Gradient colors={GRADIENTS.button} direction="right" />
          <View style={styles.primaryHighlight} />
        </View>
      )}
      {background}
      {isBusy && <ActivityIndicator color={COLORS[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText
        variant={textVariant}
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

export default Button;
