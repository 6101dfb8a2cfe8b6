import {View} from 'react-native';
import {GRADIENTS} from '../../../constants/theme';
import Gradient from '../Gradient';
import Icon from '../Icon';
import styles from './style';

const ICON_SIZE_RATIO = 0.55;

/** A decorative icon in a circle; `isHighlighted` fills it with the brand gradient. */
const IconBadge = ({icon, size = 40, color = 'iconTint', isHighlighted}) => (
  <View
    style={[
      styles.badge,
      !isHighlighted && styles.inset,
      {width: size, height: size},
    ]}>
    {isHighlighted && <Gradient colors={GRADIENTS.brand} />}
    <Icon
      name={icon}
      size={Math.round(size * ICON_SIZE_RATIO)}
      color={isHighlighted ? 'white' : color}
    />
  </View>
);

export default IconBadge;
