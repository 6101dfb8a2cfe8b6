import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

/** The library has no reference count: only the session engine may call this. */
export function createKeepAwakeService() {
  return {
    setKeepAwakeEnabled(isEnabled) {
      if (isEnabled) {
        activateKeepAwake();
      } else {
        deactivateKeepAwake();
      }
    },
  };
}
