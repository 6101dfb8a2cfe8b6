import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  // Touch coordinates are never mirrored, so the handles' `left` must not be.
  wheel: {alignSelf: 'center', direction: 'ltr', marginVertical: SPACING.tiny},
});
