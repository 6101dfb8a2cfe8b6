import {Platform} from 'react-native';
import {version} from '../../../../package.json';

export const describeBuild = () =>
  `Emberbeat ${version} on ${Platform.OS} ${Platform.Version}`;
