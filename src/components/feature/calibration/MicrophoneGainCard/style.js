import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  meter: {gap: SPACING.tiny, marginTop: -6, marginBottom: 14},
});
