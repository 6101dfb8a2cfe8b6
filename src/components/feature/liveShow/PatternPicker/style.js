import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  patterns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
    // The four chips need part of the margins to fit a 320-point screen.
    marginHorizontal: -SPACING.small,
    marginBottom: -SPACING.tiny,
  },
});
