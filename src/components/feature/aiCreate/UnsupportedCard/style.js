import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  button: {marginTop: SPACING.tiny},
  link: {marginVertical: -SPACING.small},
});
