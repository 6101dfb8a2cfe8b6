import {StyleSheet} from 'react-native';
import {RADII, SPACING, SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({
  option: {
    ...SURFACES.inset,
    flexGrow: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  selected: SURFACES.selected,
  artwork: {aspectRatio: 1.35},
  caption: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    padding: 10,
  },
  name: {flex: 1},
});
