import {StyleSheet} from 'react-native';
import {SPACING} from '../../constants/theme';

export default StyleSheet.create({
  listHeader: {gap: SPACING.gap, paddingBottom: SPACING.gap},
  lightsHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    marginBottom: -SPACING.tiny,
  },
  roomTitle: {paddingBottom: SPACING.small},
  roomFooter: {height: SPACING.margin},
});
