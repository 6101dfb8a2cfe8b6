import {StyleSheet} from 'react-native';
import {
  COLORS,
  RADII,
  SCREEN_CONTENT,
  SPACING,
} from '../../../../constants/theme';

const createSideTile = direction => ({
  transform: [
    {translateX: direction * 76},
    {translateY: 14},
    {rotate: `${direction * 14}deg`},
  ],
});

export default StyleSheet.create({
  content: {
    ...SCREEN_CONTENT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
  },
  header: {alignSelf: 'stretch'},
  illustration: {
    flexGrow: 1,
    minHeight: 128,
    maxHeight: 196,
    alignSelf: 'stretch',
    alignItems: 'center',
  },
  tile: {
    position: 'absolute',
    height: '84%',
    aspectRatio: 0.86,
    borderRadius: RADII.card,
    borderWidth: 3,
    borderColor: COLORS.background,
    overflow: 'hidden',
  },
  leftTile: createSideTile(-1),
  rightTile: createSideTile(1),
  title: {maxWidth: 288},
  buttons: {minWidth: 256, gap: SPACING.gap, marginTop: SPACING.small},
});
