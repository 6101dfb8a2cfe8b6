import {StyleSheet} from 'react-native';
import {SPACING} from '../../constants/theme';

export default StyleSheet.create({
  listHeader: {gap: SPACING.gap, paddingBottom: SPACING.gap},
  roomTitle: {paddingBottom: SPACING.small},
  roomFooter: {height: SPACING.margin},
});
