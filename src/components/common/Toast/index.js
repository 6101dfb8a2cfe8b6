import {View} from 'react-native';
import {MAX_CONTROL_TEXT_SCALE} from '../../../constants/theme';
import {hideToast} from '../../../utils/toast';
import AppText from '../AppText';
import Button from '../Button';
import styles from './style';

/** Renders the result of `useToast` in normal flow, so that it overlays nothing. */
const Toast = ({toast: {message, action}, style}) => {
  const runAction = () => {
    hideToast();
    action.onPress();
  };

  return (
    <View role="status" style={[styles.toast, style]}>
      <AppText
        variant="row"
        color="heading"
        maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}
        style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button variant="link" label={action.label} onPress={runAction} />
      )}
    </View>
  );
};

export default Toast;
