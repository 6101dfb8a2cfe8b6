import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/App';
import {createServices} from './src/services';

const services = createServices();
const PhoneApp = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
