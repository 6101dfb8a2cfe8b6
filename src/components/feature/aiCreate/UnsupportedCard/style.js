import {StyleSheet} from 'react-native';
import {SPACING, SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({
  button: {...SURFACES.selected, marginVertical: SPACING.tiny},
});
