import {StyleSheet} from 'react-native';
import {COLORS, SIZES} from '../../../constants/theme';

export default StyleSheet.create({
  cover: {
    position: 'absolute',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    margin: -SIZES.touchTarget / 2,
    // On Android, Gesture Handler passes touches through a view with no background.
    backgroundColor: COLORS.backgroundClear,
  },
});
