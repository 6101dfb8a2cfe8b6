import {StyleSheet} from 'react-native';
import {RADII, SPACING, SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({
  presets: {flexDirection: 'row', gap: SPACING.small},
  preset: {
    ...SURFACES.inset,
    flex: 1,
    alignItems: 'center',
    paddingVertical: 14,
    borderRadius: RADII.card,
  },
  selected: SURFACES.selected,
});
