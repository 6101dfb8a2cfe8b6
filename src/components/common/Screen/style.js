import {StyleSheet} from 'react-native';
import {COLORS, SPACING} from '../../../constants/theme';

export default StyleSheet.create({
  screen: {flex: 1, backgroundColor: COLORS.background, overflow: 'hidden'},
  fill: {flex: 1},
  floatingHeader: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  content: {gap: SPACING.gap},
  footer: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.gap,
  },
});
