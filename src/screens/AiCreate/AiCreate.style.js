import {StyleSheet} from 'react-native';
import {SCREEN_CONTENT, SPACING} from '../../constants/theme';

export default StyleSheet.create({
  content: {...SCREEN_CONTENT, gap: SPACING.gap, paddingBottom: SPACING.tiny},
});
