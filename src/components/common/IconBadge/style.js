import {StyleSheet} from 'react-native';
import {RADII, SURFACES} from '../../../constants/theme';

export default StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
  inset: SURFACES.inset,
});
