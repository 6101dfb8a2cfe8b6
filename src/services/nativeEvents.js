import {NativeEventEmitter} from 'react-native';

/** Subscribes to an event of a native module; returns the unsubscriber. */
export function addNativeListener(nativeModule, eventName, listener) {
  const emitter = new NativeEventEmitter(nativeModule);
  const subscription = emitter.addListener(eventName, listener);
  return () => subscription.remove();
}
