import {StyleSheet} from 'react-native';
import {SPACING} from '../../../constants/theme';

export default StyleSheet.create({
  list: {flexGrow: 0, marginHorizontal: -SPACING.margin},
  content: {gap: SPACING.small, paddingHorizontal: SPACING.margin},
});
