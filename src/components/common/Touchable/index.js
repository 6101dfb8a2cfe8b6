import {useContext} from 'react';
import {Pressable} from 'react-native';
import {DoubleTapContext} from '../../../context/DoubleTapContext';
import {reportActivity} from '../../../utils/userActivity';
import styles from './style';

/**
 * A Pressable with the app's pressed and disabled appearance.
 * @param {boolean} [props.isRepeatable] Whether a double tap counts as two
 *   presses. By default it does for every `role` but 'button'.
 */
const Touchable = ({
  role = 'button',
  isRepeatable = role !== 'button',
  style,
  disabled,
  onPress,
  onAccessibilityAction,
  ...pressableProps
}) => {
  const blockTouches = useContext(DoubleTapContext);

  const handlePress = event => {
    // A press from a keyboard or a screen reader has no position.
    const {pageX, pageY} = event?.nativeEvent ?? {};
    if (!isRepeatable && pageX) {
      blockTouches({pageX, pageY});
    }
    reportActivity();
    onPress(event);
  };

  const handleAccessibilityAction = event => {
    reportActivity();
    onAccessibilityAction(event);
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress && handlePress}
      onAccessibilityAction={onAccessibilityAction && handleAccessibilityAction}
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
