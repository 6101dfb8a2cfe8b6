import {StyleSheet} from 'react-native';
import {
  COLORS,
  FONTS,
  RADII,
  SPACING,
  SURFACES,
} from '../../../../constants/theme';

export default StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  tile: {
    ...SURFACES.inset,
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.gap,
    borderRadius: RADII.card,
  },
  selected: SURFACES.selected,
  invalid: {borderColor: COLORS.dangerText},
  icon: {flexGrow: 1, minHeight: 28, justifyContent: 'center'},
  input: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '100%',
    padding: 0,
    // The height of the tile's caption.
    paddingBottom: 16,
    borderRadius: RADII.card,
    color: COLORS.heading,
    fontFamily: FONTS.heading,
    fontSize: 22,
    textAlign: 'center',
  },
  hiddenText: {color: COLORS.backgroundClear},
  stepper: {flexDirection: 'row', alignItems: 'center', gap: SPACING.small},
  message: {flex: 1},
});
