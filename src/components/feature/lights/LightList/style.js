import {StyleSheet} from 'react-native';
import {SCREEN_CONTENT} from '../../../../constants/theme';

export default StyleSheet.create({
  content: SCREEN_CONTENT,
  roomHeader: {paddingVertical: 18},
  empty: {marginVertical: 'auto'},
});
