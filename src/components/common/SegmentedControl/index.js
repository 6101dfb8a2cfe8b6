import {View} from 'react-native';
import {MAX_CONTROL_TEXT_SCALE} from '../../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import styles from './style';

/** A row of exclusive `options`, each `{value, label, icon}`. `icon` is optional. */
const SegmentedControl = ({label, options, value, onChange}) => (
  <View role="radiogroup" aria-label={label} style={styles.track}>
    {options.map(option => {
      const isSelected = option.value === value;
      const color = isSelected ? 'iconTint' : 'secondary';
      return (
        <Touchable
          key={option.label}
          role="radio"
          aria-label={option.label}
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          style={[styles.segment, isSelected && styles.selected]}>
          {option.icon && <Icon name={option.icon} size={16} color={color} />}
          <AppText
            variant="label"
            color={color}
            isCentered
            maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
            style={styles.label}>
            {option.label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

export default SegmentedControl;
