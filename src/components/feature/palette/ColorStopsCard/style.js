import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING} from '../../../../constants/theme';

const circle = {flex: 1, borderRadius: RADII.round};

export default StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.margin,
  },
  count: {flex: 1, paddingVertical: SPACING.gap},
  // Six swatches are 44 points each on a 320-point screen.
  swatches: {
    flexDirection: 'row',
    marginTop: -SPACING.tiny,
    marginBottom: -SPACING.tiny,
    paddingHorizontal: 11,
  },
  swatch: {
    flex: 1,
    maxWidth: 55,
    aspectRatio: 1,
    padding: 3,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: COLORS.card,
  },
  selectedSwatch: {borderColor: COLORS.white},
  // The border keeps a dark color visible against the card.
  color: {...circle, borderWidth: 1, borderColor: COLORS.translucentBorder},
  addIcon: {
    ...circle,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.controlBorder,
    backgroundColor: COLORS.inset,
  },
});
