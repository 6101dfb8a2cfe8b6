import {Platform, StyleSheet} from 'react-native';
import {OVERLAY, RADII, SIZES, SPACING} from '../../../constants/theme';

const GRADIENT_TRACK_HEIGHT = 8;

export default StyleSheet.create({
  row: {paddingHorizontal: SPACING.margin},
  labels: {
    flexDirection: 'row',
    gap: SPACING.gap,
    paddingTop: 14,
    marginBottom: -SPACING.tiny,
  },
  singleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingVertical: 2,
  },
  fill: {flex: 1},
  // Fixed widths, so that an inline track keeps its length during a drag.
  inlineLabel: {minWidth: 86},
  inlineValue: {minWidth: 50, textAlign: 'right'},
  gradientTrack: {
    ...OVERLAY,
    marginVertical: (SIZES.touchTarget - GRADIENT_TRACK_HEIGHT) / 2,
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
  slider: {
    height: SIZES.touchTarget,
    // Android's SeekBar has 16 dp of padding at each end of its track.
    marginHorizontal: Platform.OS === 'android' ? -16 : 0,
  },
});
