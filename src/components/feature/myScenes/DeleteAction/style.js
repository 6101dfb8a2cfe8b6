import {StyleSheet} from 'react-native';
import {COLORS, OVERLAY, RADII, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  background: {
    ...OVERLAY,
    borderRadius: RADII.card,
    backgroundColor: COLORS.danger,
  },
  button: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.small,
  },
});
