import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING} from '../../../../constants/theme';

export const CHECKBOX_SIZE = 28;

export default StyleSheet.create({
  row: {minHeight: 62, flexDirection: 'row'},
  checkboxRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingRight: SPACING.margin,
    paddingVertical: 10,
  },
  unchecked: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: COLORS.controlBorder,
  },
});
