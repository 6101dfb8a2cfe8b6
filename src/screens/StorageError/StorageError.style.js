import {StyleSheet} from 'react-native';
import {SPACING} from '../../constants/theme';

export default StyleSheet.create({
  list: {
    alignSelf: 'center',
    maxWidth: '100%',
    gap: SPACING.small,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.small},
  label: {flexShrink: 1},
});
