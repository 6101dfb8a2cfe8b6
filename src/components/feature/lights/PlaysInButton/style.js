import {StyleSheet} from 'react-native';
import {RADII, SIZES, SPACING, SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({
  button: {
    ...SURFACES.translucent,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 14,
    paddingRight: SPACING.gap,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.sheet,
  },
  label: {flexShrink: 1},
});
