import {StyleSheet} from 'react-native';
import {COLORS, OVERLAY, RADII, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: 100,
    marginHorizontal: -SPACING.margin,
    marginBottom: -SPACING.gap,
    overflow: 'hidden',
  },
  // Extends below the container, so that the rotation exposes no empty corner.
  grid: {
    ...OVERLAY,
    bottom: -30,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.gap,
    transform: [{rotate: '-8deg'}],
  },
  row: {flexDirection: 'row', gap: SPACING.gap},
  tile: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.translucentBorder,
    overflow: 'hidden',
  },
  statusBarFade: {bottom: '78%', opacity: 0.7},
  bottomFade: {top: '66%', bottom: -1},
});
