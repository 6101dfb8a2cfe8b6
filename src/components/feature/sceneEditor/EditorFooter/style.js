import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.gap},
  tryButton: {flex: 3},
  saveButton: {flex: 5},
});
