import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  layout: {flex: 1},
  footer: {paddingTop: SPACING.small},
});
