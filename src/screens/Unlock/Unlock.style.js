import {StyleSheet} from 'react-native';
import {SPACING} from '../../constants/theme';

export default StyleSheet.create({
  heading: {gap: SPACING.tiny, paddingBottom: SPACING.small},
});
