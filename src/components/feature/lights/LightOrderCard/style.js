import {StyleSheet} from 'react-native';
import {
  COLORS,
  MAX_CONTROL_TEXT_SCALE,
  OVERLAY,
  RADII,
  SIZES,
  SPACING,
  SURFACES,
} from '../../../../constants/theme';
import {clamp} from '../../../../utils/math';

export const BULB_SIZE = 28;
export const CORD_LENGTH = 20;

const MIN_TILE_WIDTH = 64;
const TILE_HEIGHT_WITHOUT_NAME = 94;
const NAME_HEIGHT = 18;
// The screen's margin, the card's border and the padding of its tiles.
const SIDE_INSET = SPACING.margin + 1 + SPACING.tiny;

/** Tiles share the card's width. If they overflow, half of one shows at its edge. */
export function getTileSize(tileCount, frameWidth, fontScale) {
  const textScale = clamp(fontScale, 1, MAX_CONTROL_TEXT_SCALE);
  const rowWidth = frameWidth - 2 * SIDE_INSET;
  const capacity = rowWidth / (MIN_TILE_WIDTH * textScale);
  const visibleCount =
    tileCount <= capacity ? tileCount : Math.round(capacity) - 0.5;
  return {
    width: Math.floor(rowWidth / Math.max(1, visibleCount)),
    height: Math.ceil(TILE_HEIGHT_WITHOUT_NAME + NAME_HEIGHT * textScale),
  };
}

export default StyleSheet.create({
  card: {...SURFACES.inset, borderRadius: RADII.card, overflow: 'hidden'},
  tiles: {paddingHorizontal: SPACING.tiny},
  tile: {alignItems: 'center', paddingHorizontal: SPACING.tiny},
  highlight: {
    ...OVERLAY,
    ...SURFACES.selected,
    top: SPACING.small,
    bottom: SPACING.small,
    borderRadius: RADII.card - SPACING.tiny,
  },
  name: {maxWidth: '100%', marginTop: 9, userSelect: 'none'},
  empty: {justifyContent: 'center', gap: SPACING.tiny, padding: SPACING.margin},
  legend: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  instruction: {flex: 1},
});
