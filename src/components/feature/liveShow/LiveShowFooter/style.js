import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    marginHorizontal: SPACING.margin,
    marginVertical: SPACING.gap,
  },
  inert: {pointerEvents: 'box-only'},
  stopButton: {flex: 1},
});
