import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  group: {gap: 6},
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.gap,
    borderWidth: 1,
    borderColor: COLORS.warningBorder,
    borderRadius: RADII.card,
    backgroundColor: COLORS.warningFill,
  },
  labels: {flex: 1, gap: 1},
});
