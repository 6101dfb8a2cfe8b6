import {StyleSheet} from 'react-native';
import {COLORS, OVERLAY, RADII} from '../../../../constants/theme';

const centered = {alignItems: 'center', justifyContent: 'center'};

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
  unit: {letterSpacing: 1},
});
