import {Pressable} from 'react-native';
import styles from './style';

/** A Pressable with the app's pressed and disabled appearance. */
const Touchable = ({style, disabled, ...pressableProps}) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({pressed}) => [
      pressed && styles.pressed,
      disabled && styles.disabled,
      style,
    ]}
    {...pressableProps}
  />
);

export default Touchable;
