import {StyleSheet} from 'react-native';
import {COLORS, OVERLAY, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  container: {...OVERLAY, alignItems: 'flex-end', justifyContent: 'center'},
  bar: {
    ...OVERLAY,
    backgroundColor: COLORS.primary,
    opacity: 0.35,
    transformOrigin: 'left',
  },
  time: {marginRight: SPACING.margin, fontVariant: ['tabular-nums']},
});
