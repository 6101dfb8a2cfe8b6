import {DeviceEventEmitter} from 'react-native';
import {applyEvent} from './renderApp';

/** @param {'keyboardDidShow'|'keyboardDidHide'} eventName */
export const emitKeyboardEvent = eventName =>
  applyEvent(() =>
    DeviceEventEmitter.emit(eventName, {endCoordinates: {height: 250}}),
  );
