import {StyleSheet} from 'react-native';
import {COLORS, OVERLAY, RADII, SPACING} from '../../../../constants/theme';

export const BADGE_SIZE = 116;

export default StyleSheet.create({
  container: {
    ...OVERLAY,
    top: SPACING.large,
    alignItems: 'center',
    justifyContent: 'center',
  },
  center: {position: 'absolute'},
  upperLeft: {
    position: 'absolute',
    transform: [{translateX: -140}, {translateY: -100}],
  },
  lowerRight: {
    position: 'absolute',
    transform: [{translateX: 150}, {translateY: 60}],
  },
  ring: {
    position: 'absolute',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: COLORS.iconTint,
  },
});
