import {View} from 'react-native';
import styles from './style';

/** Row `index` of a card with `count` rows, so that a virtualized list can draw one. */
const CardSegment = ({index, count, isInset, children}) => (
  <View
    style={[
      styles.segment,
      isInset && styles.inset,
      index === 0 && styles.first,
      index === count - 1 && styles.last,
    ]}>
    {children}
  </View>
);

export default CardSegment;
