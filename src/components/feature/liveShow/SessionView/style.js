import {StyleSheet} from 'react-native';
import {COLORS, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  container: {flex: 1, backgroundColor: COLORS.background, overflow: 'hidden'},
  content: {flexGrow: 1, gap: SPACING.small, paddingHorizontal: SPACING.margin},
  toast: {marginHorizontal: SPACING.margin, marginBottom: SPACING.small},
});
