import {createEntitlementApi} from '../../src/api/entitlement';
import {SOUND_ASSETS} from '../../src/constants/soundAssets';
import {createLoggerService} from '../../src/services/logger';
import {createSoundscapeService} from '../../src/services/soundscape';
import {createFakeServices} from '../createFakeServices';
import CssLinearGradient from './CssLinearGradient';
import {loadFakeOptions, saveFakeOptions} from './fakeOptions';
import {applyHomeKind, loadHomeKind} from './homeKinds';
import {createPreviewMicrophone} from './previewMicrophone';

const browserStorage = {
  getAllKeys: async () => Object.keys(localStorage),
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

async function loadAudioBuffer(soundKey, audioContext) {
  const response = await fetch(SOUND_ASSETS[soundKey]);
  return audioContext.decodeAudioData(await response.arrayBuffer());
}

/** The fakes, with the browser's audio and storage and the real entitlement client. */
export function createPreviewServices() {
  const fakes = createFakeServices(loadFakeOptions());
  if (loadHomeKind()) {
    applyHomeKind(fakes.lights, loadHomeKind());
  }
  window.addEventListener('pagehide', () => saveFakeOptions(fakes));
  const logger = createLoggerService(browserStorage);

  return {
    ...fakes,
    entitlementApi: createEntitlementApi({baseUrl: '/api'}),
    logger,
    microphone: createPreviewMicrophone(fakes.microphone),
    soundscape: createSoundscapeService({
      logger,
      createAudioContext: options => new AudioContext(options),
      loadAudioBuffer,
    }),
    storage: browserStorage,
    LinearGradient: CssLinearGradient,
  };
}
