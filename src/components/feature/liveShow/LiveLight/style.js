import {StyleSheet} from 'react-native';
import {COLORS, RADII} from '../../../../constants/theme';

const centered = {alignItems: 'center', justifyContent: 'center'};

export default StyleSheet.create({
  light: {alignItems: 'center'},
  indicator: centered,
  layer: {position: 'absolute'},
  // Inset, so that no color shows past the anti-aliased edge of the mask.
  color: {width: '96%', height: '96%', borderRadius: RADII.round},
  placeholder: {
    ...centered,
    width: '60%',
    height: '60%',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.muted,
    borderRadius: RADII.round,
  },
  name: {
    maxWidth: '100%',
    marginTop: -4,
    paddingHorizontal: 1,
    fontSize: 11,
    letterSpacing: -0.2,
  },
});
