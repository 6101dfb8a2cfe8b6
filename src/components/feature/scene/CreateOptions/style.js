import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING, SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.gap},
  option: {
    ...SURFACES.card,
    flex: 1,
    gap: SPACING.small,
    padding: SPACING.gap,
    paddingRight: SPACING.tiny,
    borderRadius: RADII.card,
  },
  label: {fontSize: 14},
  highlighted: {borderColor: COLORS.primaryBorder},
});
