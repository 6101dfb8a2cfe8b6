import {createFakeAppLifecycle} from './applifecycle.fake';
import {createFakeAudioSession} from './audiosession.fake';
import {createFakeBilling} from './billing.fake';
import {createFakeClock} from './clock.fake';
import {createFakeDeepLinks} from './deeplinks.fake';
import {createFakeEntitlementApi} from './entitlementapi.fake';
import {createFakeKeepAwake} from './keepawake.fake';
import {createFakeLights} from './lights.fake';
import {createFakeLogger} from './logger.fake';
import {createFakeMicrophone} from './microphone.fake';
import {createFakeNetwork} from './network.fake';
import {createFakeNotifications} from './notifications.fake';
import {createFakeSceneAi} from './sceneai.fake';
import {DEMO_LIGHTS} from './seeds/lights';
import {createFakeShareSheet} from './sharesheet.fake';
import {createFakeShortcuts} from './shortcuts.fake';
import {createFakeSoundscape} from './soundscape.fake';
import {createFakeSplashScreen} from './splashscreen.fake';
import {createFakeStorage} from './storage.fake';
import {createFakeSupport} from './support.fake';

/** Creates a fake of every service. `options` holds each fake's options by service name. */
export function createFakeServices(options = {}) {
  const appLifecycle = createFakeAppLifecycle(options.appLifecycle);
  return {
    appLifecycle,
    audioSession: createFakeAudioSession(options.audioSession),
    billing: createFakeBilling(options.billing),
    clock: createFakeClock(options.clock),
    deepLinks: createFakeDeepLinks(options.deepLinks),
    entitlementApi: createFakeEntitlementApi(options.entitlementApi),
    keepAwake: createFakeKeepAwake(),
    lights: createFakeLights({
      lights: DEMO_LIGHTS,
      appLifecycle,
      backgroundGraceMs: Infinity,
      ...options.lights,
    }),
    logger: createFakeLogger(),
    microphone: createFakeMicrophone(options.microphone),
    network: createFakeNetwork(options.network),
    notifications: createFakeNotifications(options.notifications),
    sceneAi: createFakeSceneAi(options.sceneAi),
    shareSheet: createFakeShareSheet(),
    shortcuts: createFakeShortcuts(),
    soundscape: createFakeSoundscape(),
    splashScreen: createFakeSplashScreen(),
    storage: createFakeStorage(options.storage),
    support: createFakeSupport(options.support),
  };
}
