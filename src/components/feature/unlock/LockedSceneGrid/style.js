import {StyleSheet} from 'react-native';
import {COLORS, OVERLAY, SPACING} from '../../../../constants/theme';

const TILE_GAP = 6;
const TILE_RADIUS = 14;

export default StyleSheet.create({
  container: {gap: SPACING.small, paddingTop: SPACING.tiny},
  scrollView: {marginHorizontal: -SPACING.margin},
  columns: {flexGrow: 1, gap: TILE_GAP, paddingHorizontal: SPACING.margin},
  column: {flexGrow: 1, width: 80, gap: TILE_GAP},
  wideColumn: {width: 112},
  tile: {
    width: '100%',
    aspectRatio: 1,
    justifyContent: 'flex-end',
    borderRadius: TILE_RADIUS,
    overflow: 'hidden',
  },
  caption: {paddingTop: SPACING.margin, paddingBottom: 5},
  name: {fontSize: 11.5, lineHeight: 14, letterSpacing: -0.3},
  outline: {
    ...OVERLAY,
    borderRadius: TILE_RADIUS,
    borderWidth: 1,
    borderColor: COLORS.translucentBorder,
  },
});
