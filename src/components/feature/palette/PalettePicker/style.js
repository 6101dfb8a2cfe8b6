import {StyleSheet} from 'react-native';
import {SPACING, SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({
  option: {
    ...SURFACES.card,
    minWidth: 104,
    maxWidth: 180,
    gap: SPACING.small,
    padding: 10,
    borderRadius: 12,
  },
  inset: SURFACES.inset,
  selected: SURFACES.selected,
});
