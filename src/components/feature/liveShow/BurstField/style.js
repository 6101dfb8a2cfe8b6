import {StyleSheet} from 'react-native';

export const BURST_SIZE = 190;

export default StyleSheet.create({
  burst: {position: 'absolute', margin: -BURST_SIZE / 2},
  halo: {position: 'absolute', transform: [{scale: 1.8}]},
});
