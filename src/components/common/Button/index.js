import {ActivityIndicator, View} from 'react-native';
import {COLORS, GRADIENTS} from '../../../constants/theme';
import AppText from '../AppText';
import Gradient from '../Gradient';
import Icon from '../Icon';
import Touchable from '../Touchable';
import styles from './style';

const VARIANTS = {
  primary: {color: 'black', textVariant: 'button'},
  secondary: {color: 'text', textVariant: 'row'},
  danger: {color: 'white', textVariant: 'row'},
  link: {color: 'accent', textVariant: 'row'},
};

/** A labelled button. While `isBusy` it shows a spinner and ignores presses. */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const {color, textVariant} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], isBusy && styles.busy, style]}
      {...touchableProps}>
      {variant === 'primary' && (
        <View style={styles.primaryFill}>
          <Gradient colors={GRADIENTS.button} direction="right" />
          <View style={styles.primaryHighlight} />
        </View>
      )}
      {isBusy && <ActivityIndicator color={COLORS[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText
        variant={textVariant}
        color={color}
        isCentered
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

export default Button;
