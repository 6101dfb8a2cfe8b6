import {StyleSheet} from 'react-native';
import {RADII, SPACING, SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({
  pager: {
    ...SURFACES.translucent,
    position: 'absolute',
    bottom: SPACING.small,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.round,
  },
  position: {fontVariant: ['tabular-nums']},
});
