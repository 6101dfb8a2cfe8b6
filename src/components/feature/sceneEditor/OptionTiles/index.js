import {View} from 'react-native';
import {MAX_CONTROL_TEXT_SCALE} from '../../../../constants/theme';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import Touchable from '../../../common/Touchable';
import styles from './style';

/** Exclusive `options`, each `{value, name, icon}`, in `columnCount` columns. */
const OptionTiles = ({label, options, columnCount, value, onChange}) => {
  // Cells grow from slightly under their share, so rounding never wraps a row early.
  const flexBasis = `${99 / columnCount}%`;

  const renderOption = option => {
    const isSelected = option.value === value;
    const color = isSelected ? 'iconTint' : 'secondary';
    return (
      <View key={option.name} style={[styles.cell, {flexBasis}]}>
        <Touchable
          role="radio"
          aria-label={option.name}
          aria-checked={isSelected}
          onPress={() => onChange(option.value)}
          style={[styles.tile, isSelected && styles.selected]}>
          <Icon name={option.icon} size={20} color={color} />
          <AppText
            variant="label"
            color={color}
            maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
            style={styles.name}>
            {option.name}
          </AppText>
        </Touchable>
      </View>
    );
  };

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(renderOption)}
    </View>
  );
};

export default OptionTiles;
