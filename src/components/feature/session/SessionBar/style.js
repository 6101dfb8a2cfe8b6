import {StyleSheet} from 'react-native';
import {
  COLORS,
  OVERLAY,
  RADII,
  SIZES,
  SPACING,
} from '../../../../constants/theme';

export default StyleSheet.create({
  bar: {
    minHeight: SIZES.sessionBar,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.small,
    paddingRight: SPACING.small,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.small,
  },
  iconOverlay: {
    ...OVERLAY,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
    backgroundColor: COLORS.translucentFill,
  },
  labels: {flex: 1},
  status: {fontVariant: ['tabular-nums']},
});
