import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  header: {padding: SPACING.margin, paddingBottom: SPACING.small},
});
