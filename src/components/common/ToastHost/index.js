import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {useSelector} from 'react-redux';
import {SIZES, SPACING} from '../../../constants/theme';
import {selectIsSessionActive} from '../../../stores/selectors/session';
import AppText from '../AppText';
import Button from '../Button';
import styles from './style';

// The library keeps a hidden toast mounted, so it is disabled while hidden.
const renderToast = ({text1, props: {action}, isVisible, hide}) => (
  <View
    aria-hidden={!isVisible}
    style={[styles.toast, !(isVisible && action) && styles.passThrough]}>
    <AppText color="text" style={styles.message}>
      {text1}
    </AppText>
    {action && (
      <Button
        variant="link"
        label={action.label}
        onPress={() => {
          hide();
          action.onPress();
        }}
      />
    )}
  </View>
);

const TOAST_TYPES = {message: renderToast};

/** Displays `showToast` messages above the tab bar and the session bar. */
const ToastHost = () => {
  const insets = useSafeAreaInsets();
  const isSessionActive = useSelector(selectIsSessionActive);
  const sessionBarHeight = isSessionActive
    ? SIZES.sessionBar + SPACING.small
    : 0;
  return (
    <Toast
      config={TOAST_TYPES}
      type="message"
      topOffset={insets.top + SIZES.header}
      bottomOffset={
        insets.bottom + SIZES.tabBar + sessionBarHeight + SPACING.margin
      }
    />
  );
};

export default ToastHost;
