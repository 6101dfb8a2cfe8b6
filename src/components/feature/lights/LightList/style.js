import {StyleSheet} from 'react-native';
import {SCREEN_CONTENT} from '../../../../constants/theme';

export default StyleSheet.create({
  content: SCREEN_CONTENT,
  roomHeader: {paddingTop: 14, paddingBottom: 12},
});
