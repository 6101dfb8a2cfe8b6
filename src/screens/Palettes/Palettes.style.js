import {StyleSheet} from 'react-native';
import {SPACING} from '../../constants/theme';

export default StyleSheet.create({
  listItem: {marginBottom: SPACING.gap},
  sectionHeader: {paddingBottom: 14},
});
