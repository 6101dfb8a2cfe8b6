import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  // The chips' touch targets extend into the gaps above and below.
  container: {marginVertical: -SPACING.tiny},
  wrapped: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small},
});
