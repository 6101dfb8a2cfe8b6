import {View} from 'react-native';
import {MAX_CONTROL_TEXT_SCALE} from '../../../constants/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import styles from './style';

/** A compact pill: a button with `onPress`, otherwise a static tag. */
const Chip = ({label, icon, isSelected, onPress, ...touchableProps}) => {
  const pill = (
    <View style={[styles.pill, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={16} />}
      <AppText
        variant="label"
        color={isSelected ? 'iconTint' : 'text'}
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        style={styles.label}>
        {label}
      </AppText>
    </View>
  );
  if (!onPress) {
    return pill;
  }
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={styles.touchTarget}
      {...touchableProps}>
      {pill}
    </Touchable>
  );
};

export default Chip;
