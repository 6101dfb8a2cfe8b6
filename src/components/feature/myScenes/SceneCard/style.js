import {StyleSheet} from 'react-native';
import {COLORS, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  playing: {borderColor: COLORS.accent},
  content: {
    padding: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  summary: {flex: 1, gap: SPACING.tiny},
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});
