import {StyleSheet} from 'react-native';
import {OVERLAY, SPACING} from '../../../../constants/theme';
import cardStyles from '../PreviewCard/style';

const wrappedRow = {flexDirection: 'row', flexWrap: 'wrap'};

export default StyleSheet.create({
  card: cardStyles.card,
  illustration: cardStyles.illustration,
  details: cardStyles.details,
  artwork: OVERLAY,
  overlay: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingTop: SPACING.tiny,
    paddingHorizontal: SPACING.small,
  },
  status: {flex: 1, alignItems: 'flex-start'},
  attributes: {
    ...wrappedRow,
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: SPACING.small,
    columnGap: SPACING.tiny,
  },
  tags: {...wrappedRow, flexShrink: 1, gap: SPACING.tiny},
});
