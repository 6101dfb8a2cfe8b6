import {useId} from 'react';
import {Pressable} from 'react-native';
import {detectRetargetedDoubleTap} from './doubleTap';
import styles from './style';

/**
 * A Pressable with the app's pressed and disabled appearance. It ignores the
 * second tap of a double tap on the control that it replaced: Stop replaces Start.
 */
const Touchable = ({style, disabled, onPress, ...pressableProps}) => {
  const targetId = useId();

  const handlePress = event => {
    if (!detectRetargetedDoubleTap(targetId, event)) {
      onPress?.(event);
    }
  };

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({pressed}) => [
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    />
  );
};

export default Touchable;
