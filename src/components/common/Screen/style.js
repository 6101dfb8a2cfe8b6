import {StyleSheet} from 'react-native';
import {COLORS, OVERLAY, SPACING} from '../../../constants/theme';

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
  headerBackground: {
    ...OVERLAY,
    borderBottomWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.background,
  },
  toast: {marginTop: SPACING.small, marginHorizontal: SPACING.margin},
  content: {gap: SPACING.gap},
  footer: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.margin,
    paddingVertical: SPACING.gap,
  },
});
