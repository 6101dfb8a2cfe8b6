import {StyleSheet} from 'react-native';
import {RADII, SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({
  pager: {
    ...SURFACES.translucent,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.round,
  },
  position: {fontVariant: ['tabular-nums']},
});
