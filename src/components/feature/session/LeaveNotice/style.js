import {StyleSheet} from 'react-native';
import {RADII, SPACING, SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({
  notice: {
    ...SURFACES.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    padding: SPACING.small,
    paddingLeft: 14,
    borderRadius: RADII.card,
  },
  message: {flex: 1},
});
