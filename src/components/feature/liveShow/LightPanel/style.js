import {StyleSheet} from 'react-native';
import {
  COLORS,
  RADII,
  SIZES,
  SPACING,
  SURFACES,
} from '../../../../constants/theme';

const row = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.gap,
  paddingHorizontal: SPACING.margin,
};

export default StyleSheet.create({
  panel: {...SURFACES.inset, paddingVertical: SPACING.tiny},
  meterRow: {...row, marginTop: 10},
  beatIndicator: {
    padding: SPACING.tiny,
    borderWidth: 1,
    borderColor: COLORS.iconTint,
    borderRadius: RADII.round,
  },
  beatDot: {
    width: 12,
    height: 12,
    borderRadius: RADII.round,
    backgroundColor: COLORS.iconTint,
  },
  paletteRow: {...row, minHeight: SIZES.touchTarget},
  paletteName: {maxWidth: '50%'},
  paletteStrip: {flex: 1},
});
