import {StyleSheet} from 'react-native';
import {SIZES, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  reset: {minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.margin},
});
