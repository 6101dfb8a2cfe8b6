import {useContext, useEffect} from 'react';
import {BackHandler, Keyboard, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {OVERLAY} from '../constants/theme';
import {useEngine} from '../context/RuntimeContext';
import {ToastContext} from '../context/ToastContext';
import {useAndroidBack} from '../hooks/useAndroidBack';
import HomeAccessScreen from '../screens/HomeAccess/HomeAccess.screen';
import {selectIsHomeAccessBlocked} from '../stores/selectors/device';

// A covered screen must not become the active toast slot.
const DISABLED_TOAST_CONTEXT = {registerSlot: () => {}};

const HomeAccessOverlay = () => {
  const engine = useEngine();
  useAndroidBack(BackHandler.exitApp);
  useEffect(() => {
    Keyboard.dismiss();
    engine.stopPreview();
  }, [engine]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <HomeAccessScreen />
    </View>
  );
};

/**
 * Covers `children` while home access is blocked. They stay mounted, which
 * preserves their drafts and form state.
 */
const HomeAccessGate = ({children}) => {
  const toastContext = useContext(ToastContext);
  const isBlocked = useSelector(selectIsHomeAccessBlocked);
  return (
    <>
      <View
        aria-hidden={isBlocked}
        collapsable={false}
        style={isBlocked ? OVERLAY : StyleSheet.absoluteFill}>
        <ToastContext value={isBlocked ? DISABLED_TOAST_CONTEXT : toastContext}>
          {children}
        </ToastContext>
      </View>
      {isBlocked && <HomeAccessOverlay />}
    </>
  );
};

export default HomeAccessGate;
