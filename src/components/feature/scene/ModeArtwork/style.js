import {StyleSheet} from 'react-native';
import {OVERLAY} from '../../../../constants/theme';

export default StyleSheet.create({
  container: OVERLAY,
  image: {width: '100%', height: '100%'},
});
