import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING} from '../../../../constants/theme';

const SWATCH_SIZE = 34;
const SWATCH_GAP = 6;

const circle = {aspectRatio: 1, borderRadius: RADII.round, borderWidth: 1};

export default StyleSheet.create({
  row: {
    minHeight: SWATCH_SIZE + 2 * SPACING.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SWATCH_GAP,
    paddingHorizontal: SPACING.margin,
  },
  swatches: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SWATCH_GAP,
  },
  swatch: {
    ...circle,
    flex: 1,
    maxWidth: SWATCH_SIZE,
    borderColor: COLORS.translucentBorder,
  },
  badge: {
    ...circle,
    width: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderStyle: 'dashed',
    borderColor: COLORS.controlBorder,
    backgroundColor: COLORS.inset,
  },
});
