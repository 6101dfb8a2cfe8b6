import {StyleSheet} from 'react-native';
import {COLORS, OVERLAY, RADII, SPACING} from '../../../../constants/theme';

const RING_WIDTH = 2;

export default StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    marginHorizontal: -SPACING.margin,
  },
  artwork: {...OVERLAY, bottom: 32},
  options: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.gap,
  },
  option: {
    flex: 1,
    maxWidth: 68,
    aspectRatio: 1,
    padding: RING_WIDTH,
    borderRadius: RADII.card,
    borderWidth: RING_WIDTH,
    borderColor: COLORS.backgroundClear,
  },
  selected: {borderColor: COLORS.accent, backgroundColor: COLORS.background},
  thumbnail: {
    flex: 1,
    borderRadius: RADII.card - 2 * RING_WIDTH,
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
