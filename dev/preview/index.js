// Browser entry point: injects the fakes into the app.
import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';
import App from '../../src/App';
import {createPreviewServices} from './createPreviewServices';
import PreviewTools from './PreviewTools';
import './fonts.css';
import './preview.css';

// react-native-web has only the older name of this React Native function.
TextInput.State.currentlyFocusedInput = () =>
  TextInput.State.currentlyFocusedField();

const services = createPreviewServices();
window.fakes = services;

createRoot(document.getElementById('phone')).render(
  <App services={services} />,
);
createRoot(document.getElementById('tools')).render(
  <PreviewTools services={services} />,
);
