import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    marginHorizontal: -SPACING.margin,
    paddingTop: 108,
  },
  labels: {paddingTop: 48, paddingHorizontal: SPACING.margin},
  // Covers the artwork's last row of pixels at a fractional height.
  scrim: {bottom: -1},
});
