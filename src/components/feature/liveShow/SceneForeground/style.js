import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  area: {flexGrow: 1, justifyContent: 'flex-end', paddingBottom: SPACING.small},
  mood: {
    padding: SPACING.small,
  },
});
