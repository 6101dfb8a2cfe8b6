import {StyleSheet} from 'react-native';
import {COLORS, FONTS, SPACING} from '../../constants/theme';

export default StyleSheet.create({
  name: {
    paddingVertical: SPACING.gap,
    color: COLORS.heading,
    fontFamily: FONTS.heading,
    fontSize: 21,
  },
});
