import {StyleSheet} from 'react-native';
import {SCREEN_CONTENT, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  content: SCREEN_CONTENT,
  header: {marginBottom: SPACING.gap},
});
