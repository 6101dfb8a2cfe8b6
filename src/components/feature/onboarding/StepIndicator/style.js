import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    marginBottom: SPACING.tiny,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: RADII.round,
    backgroundColor: COLORS.dim,
  },
  current: {width: 24, backgroundColor: COLORS.primary},
});
