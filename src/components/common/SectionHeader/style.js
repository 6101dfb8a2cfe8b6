import {StyleSheet} from 'react-native';
import {SPACING} from '../../../constants/theme';

export default StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    marginBottom: -SPACING.tiny,
  },
  // A 44-point control extends into the gaps instead of widening them.
  withTrailing: {marginTop: -SPACING.small, marginBottom: -SPACING.gap},
  title: {flex: 1},
  // One line is then as tall as the control, so more lines keep the same gaps.
  titleBesideControl: {paddingVertical: 10},
});
