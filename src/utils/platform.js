import {Platform} from 'react-native';

/** Keeps the items whose `platform` is the current one or is undefined. */
export const filterByPlatform = items =>
  items.filter(({platform = Platform.OS}) => platform === Platform.OS);
