import {StyleSheet} from 'react-native';
import {OVERLAY} from '../../../../constants/theme';

// Android rasterizes an SVG at its layout size, so it is drawn small and scaled.
export const DISC_SIZE = 160;

export default StyleSheet.create({
  field: OVERLAY,
  disc: {position: 'absolute', margin: -DISC_SIZE / 2},
});
