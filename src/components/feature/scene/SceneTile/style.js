import {StyleSheet} from 'react-native';
import {COLORS, OVERLAY, RADII, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  tile: {
    justifyContent: 'flex-end',
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  regular: {flex: 1, aspectRatio: 1.11},
  compact: {width: 104, height: 100},
  outline: {
    ...OVERLAY,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.translucentBorder,
  },
  lockBadge: {
    position: 'absolute',
    top: SPACING.small,
    right: SPACING.small,
    padding: 7,
    borderRadius: RADII.round,
    backgroundColor: COLORS.translucentFill,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 11,
    paddingTop: 32,
  },
  name: {flexShrink: 1},
});
