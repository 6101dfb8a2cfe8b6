import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

const wrappedRow = {flexDirection: 'row', flexWrap: 'wrap'};

export default StyleSheet.create({
  attributes: {
    ...wrappedRow,
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: SPACING.small,
    columnGap: SPACING.tiny,
  },
  tags: {...wrappedRow, flexShrink: 1, gap: SPACING.tiny},
});
