import {StyleSheet} from 'react-native';
import {COLORS, SIZES, SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingTop: 0,
    backgroundColor: COLORS.background,
  },
  // One point smaller, so that the default title fits a 320-point screen.
  title: {fontSize: 21},
  lights: {
    flexGrow: 1,
    minHeight: 118,
    marginHorizontal: -SPACING.margin,
    marginBottom: -SPACING.gap,
  },
  // Keeps the card's button in view under a banner.
  shortLights: {minHeight: 76},
  besideAction: {marginRight: SIZES.touchTarget - SPACING.margin},
  cornerAction: {
    position: 'absolute',
    top: SPACING.small,
    right: SPACING.small,
  },
});
