import {StyleSheet} from 'react-native';
import {COLORS, OVERLAY, RADII, SPACING} from '../../../../constants/theme';

const DIAMETER = 140;

export default StyleSheet.create({
  container: {alignSelf: 'center', padding: 9},
  ring: {
    ...OVERLAY,
    borderRadius: RADII.round,
    backgroundColor: COLORS.primary,
  },
  pad: {
    width: DIAMETER,
    minHeight: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.gap,
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
});
