import {StyleSheet} from 'react-native';
import {COLORS} from '../../../../constants/theme';

export default StyleSheet.create({
  container: {alignItems: 'center'},
  halo: {position: 'absolute'},
  cord: {width: 1.5, backgroundColor: COLORS.translucentBorder},
  socket: {
    width: 10,
    height: 9,
    marginBottom: -2,
    borderRadius: 3,
    backgroundColor: COLORS.dim,
  },
});
