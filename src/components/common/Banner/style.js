import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING, SURFACES} from '../../../constants/theme';

export default StyleSheet.create({
  banner: {
    gap: SPACING.tiny,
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
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
  labels: {flex: 1, gap: 1},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.small,
  },
});
