import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  illustration: {flex: 1, minHeight: 220, marginHorizontal: -SPACING.margin},
  labels: {alignItems: 'center', gap: SPACING.gap, paddingBottom: SPACING.gap},
  reason: {maxWidth: 330},
});
