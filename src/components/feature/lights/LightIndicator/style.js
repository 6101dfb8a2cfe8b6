import {StyleSheet} from 'react-native';
import {COLORS, OVERLAY, RADII} from '../../../../constants/theme';

export default StyleSheet.create({
  anchor: {position: 'absolute', top: 0, width: 1.5, alignItems: 'center'},
  layer: {position: 'absolute'},
  socket: {
    position: 'absolute',
    borderRadius: 3,
    backgroundColor: COLORS.inset,
  },
  dimmer: {...OVERLAY, borderRadius: RADII.round},
});
