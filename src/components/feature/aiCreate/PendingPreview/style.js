import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center', gap: SPACING.small},
  statusText: {flex: 1},
});
