import {Text} from 'react-native';
import {COLORS} from '../../../constants/theme';
import styles from './style';

const HEADING_VARIANTS = ['display', 'title', 'heading', 'section'];
// Headings start large, so they scale less before one word overflows a line.
const MAX_HEADING_SCALE = 1.4;
const MAX_TEXT_SCALE = 2;

/**
 * All text in the app.
 * @param {string} props.variant A key of ./style.js.
 * @param {string} [props.color] A key of COLORS; each variant has a default.
 */
const AppText = ({
  variant = 'body',
  color,
  isCentered,
  style,
  ...textProps
}) => {
  const isHeading = HEADING_VARIANTS.includes(variant);
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_SCALE : MAX_TEXT_SCALE}
      style={[
        styles[variant],
        color && {color: COLORS[color]},
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;
