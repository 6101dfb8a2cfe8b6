import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  wordmark: {flexDirection: 'row', alignItems: 'center', gap: 6},
});
