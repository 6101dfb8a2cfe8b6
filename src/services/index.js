import {AudioContext} from 'react-native-audio-api';
import LinearGradient from 'react-native-linear-gradient';
import {SOUND_ASSETS} from '../constants/soundAssets';
import {createAppLifecycleService} from './appLifecycle';
import {createAudioSessionService} from './audioSession';
import {createBillingService} from './billing';
import {createClockService} from './clock';
import {createDeepLinksService} from './deepLinks';
import {createEntitlementApiService} from './entitlementApi';
import {createKeepAwakeService} from './keepAwake';
import {createLightsService} from './lights';
import {createLoggerService} from './logger';
import {createMicrophoneService} from './microphone';
import {createNetworkService} from './network';
import {createNotificationsService} from './notifications';
import {createSceneAiService} from './sceneAi';
import {createShareSheetService} from './shareSheet';
import {createShortcutsService} from './shortcuts';
import {createSoundscapeService} from './soundscape';
import {createSplashScreenService} from './splashScreen';
import {createStorageService} from './storage';
import {createSupportService} from './support';

/** Creates the phone's services. None prompts the user or opens audio until called. */
export function createServices() {
  const storage = createStorageService();
  const logger = createLoggerService(storage);
  return {
    appLifecycle: createAppLifecycleService(),
    audioSession: createAudioSessionService(logger),
    billing: createBillingService(logger),
    clock: createClockService(),
    deepLinks: createDeepLinksService({logger}),
    entitlementApi: createEntitlementApiService(),
    keepAwake: createKeepAwakeService(),
    lights: createLightsService(),
    logger,
    microphone: createMicrophoneService(),
    network: createNetworkService(),
    notifications: createNotificationsService(),
    sceneAi: createSceneAiService(),
    shareSheet: createShareSheetService(),
    shortcuts: createShortcutsService(),
    soundscape: createSoundscapeService({
      logger,
      createAudioContext: options => new AudioContext(options),
      loadAudioBuffer: (soundKey, audioContext) =>
        audioContext.decodeAudioData(SOUND_ASSETS[soundKey]),
    }),
    splashScreen: createSplashScreenService(),
    storage,
    support: createSupportService(),
    LinearGradient,
  };
}
