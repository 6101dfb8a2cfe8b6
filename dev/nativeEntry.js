// Entry point for a simulator, which has no home, store account or on-device AI.
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import App from '../src/App';
import {createServices} from '../src/services';
import {createFakeServices} from './createFakeServices';
import {createDemoSong} from './demoSong';

const {billing, entitlementApi, lights, microphone, sceneAi} =
  createFakeServices();
microphone.setSignal({...createDemoSong(), loop: true});

const services = {
  ...createServices(),
  billing,
  entitlementApi,
  lights,
  microphone,
  sceneAi,
};
const SimulatorApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => SimulatorApp);
