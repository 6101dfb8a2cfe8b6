import {StyleSheet} from 'react-native';
import {SPACING} from '../../constants/theme';

export default StyleSheet.create({
  section: {gap: SPACING.small, paddingBottom: SPACING.small},
});
