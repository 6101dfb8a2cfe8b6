import {View} from 'react-native';
import {MAX_CONTROL_TEXT_SCALE} from '../../../constants/theme';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import styles from './style';

const Segment = ({label, icon, isSelected, onPress}) => {
  const isLargeText = useIsLargeText();
  const color = isSelected ? 'iconTint' : 'secondary';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.segment, isSelected && styles.selected]}>
      {icon && !isLargeText && <Icon name={icon} size={16} color={color} />}
      <AppText
        variant="label"
        color={color}
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

/**
 * A row of exclusive `options`, each `{value, label, icon}`. `icon` is optional,
 * and is hidden at large text sizes so that the label fits.
 */
const SegmentedControl = ({label, options, value, onChange}) => (
  <View role="radiogroup" aria-label={label} style={styles.track}>
    {options.map(option => (
      <Segment
        key={option.label}
        label={option.label}
        icon={option.icon}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

export default SegmentedControl;
