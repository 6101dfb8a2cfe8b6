import {StyleSheet} from 'react-native';
import {RADII, SPACING, SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({
  step: {flexDirection: 'row', gap: SPACING.gap},
  stepNumber: {
    ...SURFACES.inset,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  stepText: {flex: 1, alignSelf: 'center'},
  button: {marginTop: SPACING.tiny},
});
