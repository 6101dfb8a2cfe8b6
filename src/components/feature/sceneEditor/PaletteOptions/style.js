import {StyleSheet} from 'react-native';
import {RADII, SIZES, SPACING, SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({
  container: {paddingHorizontal: SPACING.margin, paddingBottom: SPACING.small},
  option: {
    ...SURFACES.inset,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingLeft: SPACING.small,
    paddingRight: SPACING.gap,
    borderRadius: RADII.round,
  },
  selected: SURFACES.selected,
  sample: {
    width: 26,
    height: 26,
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
});
