import {uses24HourClock} from 'react-native-localize';

/** Reports the phone's 24-hour setting, which Hermes' Intl does not expose. */
export function createClockService() {
  return {uses24HourClock};
}
