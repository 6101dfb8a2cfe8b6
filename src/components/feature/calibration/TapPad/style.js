import {StyleSheet} from 'react-native';
import {COLORS, OVERLAY, RADII, SPACING} from '../../../../constants/theme';

const DIAMETER = 140;

export default StyleSheet.create({
  container: {alignSelf: 'center', padding: 9},
  wideContainer: {alignSelf: 'stretch', marginHorizontal: SPACING.small},
  ring: {
    ...OVERLAY,
    borderRadius: RADII.round,
    backgroundColor: COLORS.primary,
  },
  pad: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.gap,
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
  roundPad: {width: DIAMETER, minHeight: DIAMETER, gap: 2},
  widePad: {minHeight: 68, flexDirection: 'row', gap: SPACING.small},
  label: {flexShrink: 1},
});
