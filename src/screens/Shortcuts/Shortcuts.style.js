import {StyleSheet} from 'react-native';
import {SPACING} from '../../constants/theme';

export default StyleSheet.create({
  introduction: {marginBottom: SPACING.gap},
});
