import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  area: {flexGrow: 1, justifyContent: 'flex-end', paddingBottom: SPACING.small},
  mood: {
    alignSelf: 'center',
    paddingVertical: SPACING.small,
    paddingHorizontal: SPACING.margin,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: COLORS.translucentFill,
  },
});
