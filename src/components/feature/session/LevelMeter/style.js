import {StyleSheet} from 'react-native';
import {METER_HEIGHT} from './barPath';

export default StyleSheet.create({
  meter: {width: '100%', height: METER_HEIGHT, flexShrink: 1},
});
