import {StyleSheet} from 'react-native';
import {
  COLORS,
  OVERLAY,
  SCREEN_CONTENT,
  SPACING,
} from '../../../constants/theme';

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
  // As tall as the content's bottom padding, so it dims nothing at the scroll end.
  scrollFade: {
    position: 'relative',
    height: SCREEN_CONTENT.paddingBottom,
    marginTop: -SCREEN_CONTENT.paddingBottom,
  },
  toast: {marginHorizontal: SPACING.margin},
  content: {gap: SPACING.gap},
  footer: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.margin,
    paddingBottom: SPACING.gap,
  },
});
