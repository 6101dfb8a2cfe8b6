import {StyleSheet} from 'react-native';
import {COLORS, RADII, SIZES, SPACING} from '../../../../constants/theme';

const column = {
  justifyContent: 'space-between',
  gap: SPACING.gap,
  paddingHorizontal: SPACING.small,
  paddingBottom: SPACING.small,
};

export default StyleSheet.create({
  comparison: {
    flexDirection: 'row',
    margin: SPACING.gap,
    borderRadius: RADII.thumbnail,
    backgroundColor: COLORS.background,
    overflow: 'hidden',
  },
  subject: {...column, flex: 4},
  references: {...column, flex: 5},
  referenceBulbs: {flexDirection: 'row', justifyContent: 'space-evenly'},
  divider: {
    width: 1,
    marginVertical: SPACING.margin,
    backgroundColor: COLORS.translucentBorder,
  },
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.margin,
  },
  swatches: {flexDirection: 'row', marginHorizontal: -SPACING.tiny},
  swatchRing: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 5,
    borderWidth: 2,
    borderColor: COLORS.inset,
    borderRadius: RADII.round,
  },
  selected: {borderColor: COLORS.heading},
  swatch: {flex: 1, borderRadius: RADII.round},
});
