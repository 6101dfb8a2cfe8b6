import {StyleSheet} from 'react-native';
import {COLORS, FONTS, RADII, SIZES, SPACING} from '../../../constants/theme';

export default StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: COLORS.card,
  },
  tab: {
    flex: 1,
    minHeight: SIZES.tabBar,
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingTop: 10,
  },
  selectedLabel: {color: COLORS.iconTint, fontFamily: FONTS.semiBold},
});
