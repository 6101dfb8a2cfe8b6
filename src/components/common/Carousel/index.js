import {FlatList} from 'react-native-gesture-handler';
import styles from './style';

/**
 * A horizontal list that extends through the screen margins. It uses Gesture
 * Handler's FlatList so that it also scrolls inside a Sheet.
 */
const Carousel = listProps => (
  <FlatList
    horizontal
    showsHorizontalScrollIndicator={false}
    style={styles.list}
    contentContainerStyle={styles.content}
    {...listProps}
  />
);

export default Carousel;
