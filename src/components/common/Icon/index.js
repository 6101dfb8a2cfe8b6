import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {COLORS} from '../../../constants/theme';

/** A decorative Material Design icon. `color` is a key of COLORS. */
const Icon = ({name, size = 22, color = 'iconTint'}) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={COLORS[color]}
  />
);

export default Icon;
