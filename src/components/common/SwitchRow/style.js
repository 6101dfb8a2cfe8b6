import {StyleSheet} from 'react-native';
import {COLORS, RADII} from '../../../constants/theme';

export const THUMB_TRAVEL = 20;

export default StyleSheet.create({
  track: {
    width: 50,
    padding: 2,
    borderRadius: RADII.round,
    backgroundColor: COLORS.inputBorder,
  },
  trackOn: {backgroundColor: COLORS.primary},
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADII.round,
    backgroundColor: COLORS.white,
  },
});
