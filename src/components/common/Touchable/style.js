import {StyleSheet} from 'react-native';
import {OPACITY} from '../../../constants/theme';

export default StyleSheet.create({
  pressed: {opacity: OPACITY.pressed},
  disabled: {opacity: OPACITY.disabled},
});
