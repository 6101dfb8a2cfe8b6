import {StyleSheet} from 'react-native';
import {COLORS, RADII, SURFACES} from '../../../constants/theme';

export default StyleSheet.create({
  segment: {...SURFACES.card, borderTopWidth: 0},
  inset: {backgroundColor: COLORS.inset},
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
