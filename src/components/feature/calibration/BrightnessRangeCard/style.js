import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  columns: {flexDirection: 'row', marginTop: -SPACING.tiny},
  column: {flex: 1},
});
