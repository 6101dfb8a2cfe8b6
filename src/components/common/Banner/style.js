import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING, SURFACES} from '../../../constants/theme';

// The actions are beside the summary if that leaves it this width, in points.
const MIN_SUMMARY_WIDTH = 250;

export default StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.small,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
  },
  info: SURFACES.card,
  warning: {
    borderWidth: 1,
    borderColor: COLORS.warningBorder,
    backgroundColor: COLORS.warningFill,
  },
  summary: {
    flexGrow: 1,
    flexBasis: MIN_SUMMARY_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  labels: {flex: 1, gap: 1},
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.small,
    // A Chip's touch target is taller than its pill.
    marginVertical: -SPACING.tiny,
  },
});
