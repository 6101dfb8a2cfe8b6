import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  summary: {alignItems: 'center', gap: 2},
  endTime: {flexDirection: 'row', alignItems: 'center', gap: 6},
  endTimeLabel: {flexShrink: 1},
});
