import {Platform, StyleSheet} from 'react-native';
import {SIZES, SPACING} from '../../../constants/theme';

export default StyleSheet.create({
  row: {paddingHorizontal: SPACING.margin, paddingTop: 14},
  labels: {flexDirection: 'row', gap: SPACING.gap, marginBottom: -SPACING.tiny},
  label: {flex: 1},
  slider: {
    height: SIZES.touchTarget,
    // Android's SeekBar has 16 dp of padding at each end of its track.
    marginHorizontal: Platform.OS === 'android' ? -16 : 0,
  },
});
