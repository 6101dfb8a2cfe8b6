import {StyleSheet} from 'react-native';
import {SPACING, SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({
  option: {
    ...SURFACES.card,
    width: 104,
    gap: SPACING.small,
    padding: 10,
    borderRadius: 12,
  },
  wide: {width: 148},
  inset: SURFACES.inset,
  selected: SURFACES.selected,
});
