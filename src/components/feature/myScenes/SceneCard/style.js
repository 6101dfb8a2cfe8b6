import {StyleSheet} from 'react-native';
import {COLORS, SIZES, SPACING} from '../../../../constants/theme';
import {WIDE_ASPECT_RATIO} from '../../scene/Landscape';

export default StyleSheet.create({
  playing: {borderColor: COLORS.accent},
  artwork: {aspectRatio: WIDE_ASPECT_RATIO},
  playBadge: {position: 'absolute', right: SPACING.gap, bottom: SPACING.gap},
  summary: {
    gap: 2,
    paddingVertical: 10,
    paddingLeft: 14,
    paddingRight: SIZES.touchTarget + SPACING.gap,
  },
  wideLayout: {flexDirection: 'row'},
  wideArtwork: {width: '56%'},
  wideSummary: {
    flex: 1,
    gap: SPACING.small,
    paddingTop: SPACING.margin,
    paddingRight: SPACING.gap,
    paddingBottom: SIZES.touchTarget,
  },
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  menuButton: {position: 'absolute', right: SPACING.gap, bottom: 10},
});
