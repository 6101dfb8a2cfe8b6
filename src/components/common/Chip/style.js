import {StyleSheet} from 'react-native';
import {RADII, SIZES, SPACING, SURFACES} from '../../../constants/theme';

export default StyleSheet.create({
  touchTarget: {
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    ...SURFACES.translucent,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.round,
  },
  selected: SURFACES.selected,
  label: {flexShrink: 1},
});
