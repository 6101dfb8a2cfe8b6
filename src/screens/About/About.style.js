import {StyleSheet} from 'react-native';
import {SPACING} from '../../constants/theme';

export default StyleSheet.create({
  identity: {alignItems: 'center', gap: 2, paddingBottom: SPACING.small},
});
