import {StyleSheet} from 'react-native';
import {COLORS, RADII} from '../../../../constants/theme';

export const CHECKBOX_SIZE = 28;

export default StyleSheet.create({
  unchecked: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: COLORS.controlBorder,
  },
});
