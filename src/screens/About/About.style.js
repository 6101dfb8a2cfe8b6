import {StyleSheet} from 'react-native';
import {SPACING} from '../../constants/theme';

export default StyleSheet.create({
  appSummary: {alignItems: 'center', gap: 2, paddingBottom: SPACING.small},
});
