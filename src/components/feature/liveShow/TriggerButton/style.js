import {StyleSheet} from 'react-native';
import {OVERLAY, RADII} from '../../../../constants/theme';

export default StyleSheet.create({
  container: {alignSelf: 'center', padding: 11},
  ring: {...OVERLAY, borderWidth: 1.5, borderRadius: RADII.round},
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
});
