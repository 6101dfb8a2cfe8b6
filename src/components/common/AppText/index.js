import {Text} from 'react-native';
import {COLORS, MAX_TEXT_SCALE} from '../../../constants/theme';
import styles from './style';

const HEADING_VARIANTS = ['display', 'title', 'heading', 'section'];
// Large variants have a lower maximum scale, so that one word fits a line.
const MAX_SCALE_BY_VARIANT = {display: 1.2, title: 1.4, heading: 1.4};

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
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? MAX_TEXT_SCALE}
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
