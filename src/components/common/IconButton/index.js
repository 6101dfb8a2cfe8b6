import {SIZES} from '../../../constants/theme';
import Icon from '../Icon';
import Touchable from '../Touchable';
import styles from './style';

const ICON_COLORS = {
  translucent: 'text',
  filled: 'text',
  selected: 'iconTint',
  plain: 'muted',
};

/** A round icon-only button. Screen readers announce `label`. */
const IconButton = ({
  icon,
  label,
  variant = 'translucent',
  size = SIZES.touchTarget,
  style,
  ...touchableProps
}) => (
  <Touchable
    aria-label={label}
    style={[styles.button, styles[variant], {width: size, height: size}, style]}
    {...touchableProps}>
    <Icon name={icon} color={ICON_COLORS[variant]} size={24} />
  </Touchable>
);

export default IconButton;
