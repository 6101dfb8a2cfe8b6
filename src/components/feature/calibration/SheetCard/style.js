import {StyleSheet} from 'react-native';
import {RADII, SPACING, SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {...SURFACES.inset, borderRadius: RADII.card},
  labels: {gap: 1, paddingHorizontal: SPACING.margin, paddingTop: 14},
});
