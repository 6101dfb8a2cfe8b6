import {View} from 'react-native';
import styles from './style';

const OVERLAP_RATIO = 0.25;

/** A row of overlapping discs, one for each of `colors`, for use on a card. */
const PaletteSwatches = ({colors, size = 20}) => (
  <View aria-hidden style={styles.row}>
    {colors.map((color, index) => (
      <View
        key={index}
        style={[
          styles.swatch,
          {width: size, height: size},
          index > 0 && {marginLeft: -size * OVERLAP_RATIO},
        ]}>
        <View style={[styles.fill, {backgroundColor: color}]} />
      </View>
    ))}
  </View>
);

export default PaletteSwatches;
