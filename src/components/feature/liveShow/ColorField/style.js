import {StyleSheet} from 'react-native';
import {OVERLAY} from '../../../../constants/theme';

export default StyleSheet.create({
  field: OVERLAY,
  disc: {position: 'absolute'},
});
