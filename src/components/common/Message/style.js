import {StyleSheet} from 'react-native';
import {SPACING} from '../../../constants/theme';

export default StyleSheet.create({
  message: {
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.margin,
    paddingTop: SPACING.large,
  },
  labels: {gap: SPACING.tiny, marginBottom: SPACING.small},
  actions: {alignSelf: 'stretch', gap: SPACING.gap},
});
