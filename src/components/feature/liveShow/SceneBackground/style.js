import {StyleSheet} from 'react-native';
import {COLORS, OVERLAY} from '../../../../constants/theme';

// The artwork ends just below the top edge of the light panel.
export const BOTTOM_OFFSET = 190;
export const HIGHLIGHT_SIZE = 960;

export default StyleSheet.create({
  background: {...OVERLAY, overflow: 'hidden'},
  highlight: {
    position: 'absolute',
    left: '50%',
    top: '48%',
    margin: -HIGHLIGHT_SIZE / 2,
  },
  dimmer: {...OVERLAY, backgroundColor: COLORS.black},
  colorField: {...OVERLAY, opacity: 0.32},
  headerScrim: {height: 240},
});
