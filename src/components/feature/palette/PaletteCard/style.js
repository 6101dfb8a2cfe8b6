import {StyleSheet} from 'react-native';
import {
  COLORS,
  RADII,
  SIZES,
  SPACING,
  SURFACES,
} from '../../../../constants/theme';

export default StyleSheet.create({
  container: {marginBottom: SPACING.gap},
  card: {
    ...SURFACES.card,
    gap: 11,
    paddingHorizontal: SPACING.margin,
    paddingVertical: 14,
    borderRadius: RADII.card,
  },
  selected: SURFACES.selected,
  cardAboveActions: {paddingBottom: SIZES.touchTarget + SPACING.tiny},
  // The margins leave room for one and for three action buttons.
  builtInName: {marginRight: SIZES.touchTarget - SPACING.gap},
  userPaletteName: {marginRight: 3 * SIZES.touchTarget - SPACING.gap},
  stripRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
  strip: {flex: 1},
  selectionLabel: {flexDirection: 'row', alignItems: 'center', gap: 6},
  actions: {position: 'absolute', right: 5, flexDirection: 'row'},
  topActions: {top: 3},
  bottomActions: {bottom: 3},
  actionButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lockBadge: {
    position: 'absolute',
    right: 3,
    bottom: 5,
    padding: 3,
    borderRadius: RADII.round,
    backgroundColor: COLORS.background,
  },
});
