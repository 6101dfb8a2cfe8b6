import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export const BADGE_SIZE = 42;
export const HALO_SIZE = 92;

export default StyleSheet.create({
  button: {
    width: BADGE_SIZE + 2 * SPACING.gap,
    alignItems: 'center',
    justifyContent: 'center',
  },
  icon: {position: 'absolute'},
});
