import {StyleSheet} from 'react-native';
import {SPACING} from '../../constants/theme';

export default StyleSheet.create({
  scope: {paddingHorizontal: SPACING.margin, paddingBottom: SPACING.gap},
});
