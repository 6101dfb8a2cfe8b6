import {StyleSheet} from 'react-native';
import {SPACING} from '../../constants/theme';

export default StyleSheet.create({
  artwork: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    marginHorizontal: -SPACING.margin,
    paddingTop: 88,
  },
  tallArtwork: {minHeight: 310},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap},
  action: {flexGrow: 1, minWidth: 120},
  labels: {paddingTop: 64, paddingHorizontal: SPACING.margin},
});
