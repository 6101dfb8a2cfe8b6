import {StyleSheet} from 'react-native';
import {COLORS, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  screen: {flex: 1, justifyContent: 'flex-end', backgroundColor: COLORS.black},
  hint: {
    alignItems: 'center',
    gap: 2,
    padding: SPACING.margin,
    marginBottom: SPACING.large,
  },
  countdown: {fontVariant: ['tabular-nums']},
});
