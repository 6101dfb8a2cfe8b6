import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING} from '../../../constants/theme';

export default StyleSheet.create({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.card,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: RADII.round,
    backgroundColor: COLORS.controlBorder,
  },
  content: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.margin,
    paddingTop: SPACING.small,
  },
});
