import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING, SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.gap},
  // No right padding, so that both labels fit on one line at 320 points.
  option: {
    ...SURFACES.card,
    flex: 1,
    gap: SPACING.small,
    paddingVertical: SPACING.gap,
    paddingLeft: SPACING.gap,
    borderRadius: RADII.card,
  },
  highlighted: {borderColor: COLORS.primaryBorder},
});
