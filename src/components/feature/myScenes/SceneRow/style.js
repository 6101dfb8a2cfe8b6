import {StyleSheet} from 'react-native';
import {SPACING} from '../../../../constants/theme';

export default StyleSheet.create({
  // Visible overflow lets the card slide through the screen margin.
  swipeable: {marginBottom: SPACING.gap, overflow: 'visible'},
  card: {userSelect: 'none'},
});
