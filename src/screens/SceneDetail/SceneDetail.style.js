import {StyleSheet} from 'react-native';
import {SPACING} from '../../constants/theme';

export default StyleSheet.create({
  artwork: {
    flexGrow: 1,
    minHeight: 240,
    justifyContent: 'flex-end',
    marginHorizontal: -SPACING.margin,
    paddingHorizontal: SPACING.margin,
  },
});
