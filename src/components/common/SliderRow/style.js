import {Platform, StyleSheet} from 'react-native';
import {OVERLAY, RADII, SIZES, SPACING} from '../../../constants/theme';

const GRADIENT_TRACK_HEIGHT = 8;

export default StyleSheet.create({
  row: {paddingHorizontal: SPACING.margin, paddingTop: 14},
  labels: {flexDirection: 'row', gap: SPACING.gap, marginBottom: -SPACING.tiny},
  label: {flex: 1},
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
