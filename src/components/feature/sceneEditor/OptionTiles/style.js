import {StyleSheet} from 'react-native';
import {SPACING, SURFACES} from '../../../../constants/theme';

const CELL_PADDING = 2;

export default StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING},
  cell: {flexGrow: 1, padding: CELL_PADDING},
  tile: {
    ...SURFACES.inset,
    alignItems: 'center',
    paddingVertical: SPACING.small,
    borderRadius: 12,
  },
  selected: SURFACES.selected,
  name: {fontSize: 12},
});
