import {StyleSheet} from 'react-native';
import {COLORS, FONTS} from '../../../constants/theme';

const heading = {fontFamily: FONTS.heading, color: COLORS.heading};
const strong = {fontFamily: FONTS.semiBold, color: COLORS.text};
const regular = {fontFamily: FONTS.regular, color: COLORS.secondary};

export default StyleSheet.create({
  display: {...heading, fontSize: 40, lineHeight: 44, letterSpacing: -1.2},
  title: {...heading, fontSize: 30, lineHeight: 36, letterSpacing: -0.8},
  heading: {...heading, fontSize: 22, lineHeight: 28, letterSpacing: -0.5},
  section: {...strong, fontFamily: FONTS.bold, fontSize: 16, lineHeight: 24},
  button: {...strong, fontSize: 17, lineHeight: 22},
  row: {...strong, fontSize: 15, lineHeight: 20},
  label: {...strong, fontSize: 13, lineHeight: 18},
  lead: {...regular, fontSize: 16, lineHeight: 24},
  body: {...regular, fontSize: 14, lineHeight: 20},
  caption: {...regular, color: COLORS.muted, fontSize: 13, lineHeight: 18},
  small: {...regular, color: COLORS.muted, fontSize: 12, lineHeight: 16},
  centered: {textAlign: 'center'},
});
