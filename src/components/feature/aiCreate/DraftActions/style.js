import {StyleSheet} from 'react-native';
import {SPACING, SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap},
  button: {flexGrow: 1, gap: SPACING.tiny, paddingHorizontal: SPACING.tiny},
  equalWidth: {flexBasis: 0},
  previewing: SURFACES.selected,
});
