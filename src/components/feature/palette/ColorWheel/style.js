import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  wheel: {alignSelf: 'center', marginVertical: SPACING.tiny},
});
