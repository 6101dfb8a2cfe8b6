import {StyleSheet} from 'react-native';
import {SURFACES} from '../../../../constants/theme';
import buttonStyles from '../../../common/Button/style';

export default StyleSheet.create({
  button: {...buttonStyles.button, ...SURFACES.selected, overflow: 'hidden'},
  label: {flexShrink: 1},
});
