import {StyleSheet} from 'react-native';
import {SPACING, SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({
  button: {...SURFACES.selected, marginTop: SPACING.tiny},
  link: {marginVertical: -SPACING.small},
});
