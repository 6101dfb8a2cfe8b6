import {StyleSheet} from 'react-native';
import {COLORS, RADII} from '../../../../constants/theme';

export default StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
    backgroundColor: COLORS.inset,
    overflow: 'hidden',
  },
});
