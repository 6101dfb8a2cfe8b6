import {StyleSheet} from 'react-native';
import {SPACING} from '../../constants/theme';

export default StyleSheet.create({
  instruction: {paddingHorizontal: SPACING.margin, paddingBottom: SPACING.tiny},
});
