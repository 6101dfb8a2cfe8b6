import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  section: {gap: SPACING.gap},
  step: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
  stepText: {flex: 1},
});
