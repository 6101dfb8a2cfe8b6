import {View} from 'react-native';
import styles from './style';

const Card = ({isPadded, style, ...viewProps}) => (
  <View
    style={[styles.card, isPadded && styles.padded, style]}
    {...viewProps}
  />
);

export default Card;
