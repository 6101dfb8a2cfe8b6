import {StyleSheet} from 'react-native';
import {COLORS, OVERLAY, RADII} from '../../../../constants/theme';

const centered = {alignItems: 'center', justifyContent: 'center'};

const BAR_MARK_WIDTH = 11;
const BAR_MARK_GAP = 3;
export const BAR_MARK_PITCH = BAR_MARK_WIDTH + BAR_MARK_GAP;

export default StyleSheet.create({
  // The outer rings extend behind the adjacent controls.
  area: {...centered, flexGrow: 1, minHeight: 104, zIndex: -1},
  outerRing: {position: 'absolute', pointerEvents: 'none'},
  outerRingBorder: {
    borderWidth: 1.5,
    borderColor: COLORS.iconTint,
    borderRadius: RADII.round,
  },
  content: {...OVERLAY, ...centered},
  barTrack: {flexDirection: 'row', gap: BAR_MARK_GAP, marginTop: 6},
  barMark: {
    width: BAR_MARK_WIDTH,
    height: 5,
    borderRadius: RADII.round,
    backgroundColor: COLORS.dim,
  },
  currentBarMark: {
    position: 'absolute',
    backgroundColor: COLORS.heading,
    boxShadow: `0 0 8px 2px ${COLORS.primary}`,
  },
  unit: {letterSpacing: 1},
});
