import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

/**
 * Sets `Platform.OS` and installs a native module that has `methods` and no
 * listeners from earlier tests. Emit its events with `DeviceEventEmitter`.
 */
export function installNativeModule(os, moduleName, methods) {
  jest.replaceProperty(Platform, 'OS', os);
  DeviceEventEmitter.removeAllListeners();
  NativeModules[moduleName] = {
    addListener() {},
    removeListeners() {},
    ...methods,
  };
}
