import {StyleSheet} from 'react-native';
import {SPACING, SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({
  secondaryActions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap},
  // Equal widths that stack when large text no longer fits side by side.
  secondaryAction: {flexGrow: 1, minWidth: '47%'},
  previewing: SURFACES.selected,
});
