import {StyleSheet} from 'react-native';
import {
  COLORS,
  RADII,
  SIZES,
  SPACING,
  SURFACES,
} from '../../../constants/theme';

export default StyleSheet.create({
  track: {
    ...SURFACES.inset,
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADII.round,
  },
  segment: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.tiny,
    borderWidth: 1,
    borderColor: COLORS.inset,
    borderRadius: RADII.round,
  },
  selected: SURFACES.selected,
  label: {flexShrink: 1, fontSize: 14},
});
