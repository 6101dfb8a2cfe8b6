import {StyleSheet} from 'react-native';
import {SIZES, SPACING} from '../../../constants/theme';

export default StyleSheet.create({
  message: {flexGrow: 1, gap: SPACING.gap},
  compact: {padding: SPACING.margin, paddingTop: 0},
  body: {flexGrow: 1, justifyContent: 'center', gap: SPACING.small},
  illustration: {flexGrow: 1, minHeight: 120, maxHeight: 400},
  image: {position: 'absolute', width: '100%', height: '100%'},
  title: {fontSize: 28, lineHeight: 34},
  description: {
    maxWidth: 400,
    alignSelf: 'center',
    marginBottom: SPACING.tiny,
    paddingHorizontal: SPACING.small,
  },
  spinner: {height: SIZES.button},
});
