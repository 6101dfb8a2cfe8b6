import {StyleSheet} from 'react-native';
import {COLORS, RADII, SIZES} from '../../../../constants/theme';

export const UNSELECTED_SCALE = 0.68;

export default StyleSheet.create({
  // Centered on the wheel's origin, so a translation positions its center.
  touchTarget: {
    position: 'absolute',
    top: -SIZES.touchTarget / 2,
    left: -SIZES.touchTarget / 2,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
  },
  marker: {
    flex: 1,
    borderRadius: RADII.round,
    borderWidth: 3.5,
    borderColor: COLORS.white,
    boxShadow: `0 2px 8px -1px ${COLORS.translucentFill}`,
  },
});
