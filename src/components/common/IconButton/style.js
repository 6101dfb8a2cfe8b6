import {StyleSheet} from 'react-native';
import {COLORS, RADII, SURFACES} from '../../../constants/theme';

export default StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  translucent: SURFACES.translucent,
  filled: {...SURFACES.card, borderColor: COLORS.inputBorder},
  selected: SURFACES.selected,
});
