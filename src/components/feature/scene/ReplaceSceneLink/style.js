import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  // The touch target extends into the footer's gap and padding.
  link: {marginTop: -SPACING.gap, marginBottom: -SPACING.small},
});
