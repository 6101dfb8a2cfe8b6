import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  actions: {gap: SPACING.gap},
  hidden: {display: 'none'},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap},
  button: {flexGrow: 1, gap: SPACING.tiny, paddingHorizontal: SPACING.tiny},
  equalWidth: {flexBasis: 0},
});
