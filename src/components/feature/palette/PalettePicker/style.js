import {StyleSheet} from 'react-native';
import {OVERLAY, SPACING, SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({
  column: {gap: SPACING.small},
  // It grows with the name, since two names can differ only at the end.
  option: {
    ...SURFACES.card,
    minWidth: 104,
    gap: SPACING.small,
    padding: 10,
    borderRadius: 12,
  },
  preview: {flexDirection: 'row', gap: 6, height: 22},
  stripArea: {flex: 1},
  strip: OVERLAY,
  inset: SURFACES.inset,
  selected: SURFACES.selected,
});
