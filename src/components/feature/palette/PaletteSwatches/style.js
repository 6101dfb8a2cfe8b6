import {StyleSheet} from 'react-native';
import {COLORS, RADII} from '../../../../constants/theme';

const OUTLINE_WIDTH = 2;

export default StyleSheet.create({
  row: {flexDirection: 'row', marginLeft: -OUTLINE_WIDTH},
  swatch: {
    borderRadius: RADII.round,
    borderWidth: OUTLINE_WIDTH,
    borderColor: COLORS.card,
    backgroundColor: COLORS.card,
  },
  fill: {flex: 1, borderRadius: RADII.round},
});
