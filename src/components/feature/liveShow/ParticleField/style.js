import {StyleSheet} from 'react-native';
import {OVERLAY} from '../../../../constants/theme';

export default StyleSheet.create({
  layer: OVERLAY,
  particle: {position: 'absolute'},
});
