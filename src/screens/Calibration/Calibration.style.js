import {StyleSheet} from 'react-native';
import {SCREEN_CONTENT, SPACING} from '../../constants/theme';

export default StyleSheet.create({
  content: SCREEN_CONTENT,
  listHeader: {gap: SPACING.gap, paddingBottom: SPACING.gap},
  roomTitle: {paddingBottom: SPACING.small},
  roomFooter: {height: SPACING.margin},
});
