import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  // The link's touch target already includes space around its text.
  link: {marginVertical: -SPACING.small},
});
