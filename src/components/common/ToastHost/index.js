import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useSelector} from 'react-redux';
import {SIZES, SPACING} from '../../../constants/theme';
import {useContentFrame} from '../../../hooks/useContentFrame';
import {
  selectHasSession,
  selectIsResumable,
} from '../../../stores/selectors/session';
import AppText from '../AppText';
import Button from '../Button';
import styles from './style';

const ToastMessage = ({text1, props: {action}, position, isVisible, hide}) => {
  const hasSessionBar = useSelector(
    state => selectHasSession(state) || selectIsResumable(state),
  );
  const {sideInset} = useContentFrame();
  // The library keeps a hidden toast mounted.
  const isInteractive = isVisible && action;

  const runAction = () => {
    hide();
    action.onPress();
  };

  return (
    <View
      aria-hidden={!isVisible}
      style={[
        styles.toast,
        {marginHorizontal: sideInset + SPACING.margin},
        position === 'bottom' && hasSessionBar && styles.aboveSessionBar,
        !isInteractive && styles.passThrough,
      ]}>
      <AppText color="text" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Button variant="link" label={action.label} onPress={runAction} />
      )}
    </View>
  );
};

const TOAST_TYPES = {message: toastProps => <ToastMessage {...toastProps} />};

/** Displays `showToast` messages, clear of the header and the tab bar. */
const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_TYPES}
      type="message"
      topOffset={insets.top + SIZES.header}
      bottomOffset={insets.bottom + SIZES.tabBar + SPACING.margin}
    />
  );
};

export default ToastHost;
