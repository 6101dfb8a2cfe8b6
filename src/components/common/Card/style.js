import {StyleSheet} from 'react-native';
import {RADII, SPACING, SURFACES} from '../../../constants/theme';

export default StyleSheet.create({
  card: {...SURFACES.card, borderRadius: RADII.card, overflow: 'hidden'},
  padded: {padding: SPACING.margin},
});
