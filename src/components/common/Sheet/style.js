import {StyleSheet} from 'react-native';
import {COLORS, RADII, SPACING} from '../../../constants/theme';

export default StyleSheet.create({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.card,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: RADII.round,
    backgroundColor: COLORS.controlBorder,
  },
  fill: {flex: 1},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
  footerOverlay: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: COLORS.card,
  },
  scrollFade: {top: -SPACING.gap, height: SPACING.gap},
  footer: {gap: SPACING.small, paddingHorizontal: SPACING.margin},
  content: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.margin,
    paddingTop: SPACING.small,
  },
});
