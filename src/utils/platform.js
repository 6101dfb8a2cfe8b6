import {Platform} from 'react-native';

/** Keeps the items whose `platform`, 'android' or 'ios', is undefined or the current one. */
export function filterByPlatform(items) {
  const otherPlatform = Platform.OS === 'android' ? 'ios' : 'android';
  return items.filter(({platform}) => platform !== otherPlatform);
}
