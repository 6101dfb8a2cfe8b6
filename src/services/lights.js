import {Linking, NativeModules, Platform} from 'react-native';

import {DEFAULT_FADE_MS} from '../constants/lightCalibration';
import {isTemperatureMode} from './colorMode';
import {addLightLimits} from './lightLimits';
import {addNativeListener} from './nativeEvents';

// Equals TRANSITION_TIME in MatterUnits.kt.
const MATTER_FADE_MS = 100;

const HOMEKIT_TIMING = {maxCommandsPerSecond: 10, fadeMs: DEFAULT_FADE_MS};
// All users of the app share one Google Home quota of 30,000 queries a minute.
const GOOGLE_LOCAL_TIMING = {maxCommandsPerSecond: 4, fadeMs: MATTER_FADE_MS};
const GOOGLE_CLOUD_TIMING = {maxCommandsPerSecond: 1, fadeMs: DEFAULT_FADE_MS};

const NON_DIMMABLE_BRIGHTNESS = 100;
// A bridge that goes offline emits one change event for each of its lights.
const CHANGE_BATCH_INTERVAL_MS = 100;

function getTiming(isLocal) {
  if (Platform.OS === 'ios') {
    return HOMEKIT_TIMING;
  }
  return isLocal ? GOOGLE_LOCAL_TIMING : GOOGLE_CLOUD_TIMING;
}

const convertToLight = ({isLocal, ...fields}) =>
  addLightLimits({...fields, ...getTiming(isLocal)});

// Some dimmable lights report no brightness while they are off.
function getBrightness({on, brightness}) {
  if (brightness !== null) {
    return Math.round(brightness);
  }
  return on ? NON_DIMMABLE_BRIGHTNESS : null;
}

/** Keeps only the attributes of the light's current color mode. */
function convertToLightState(reading) {
  const isTemperature = isTemperatureMode(reading);
  return {
    on: reading.on,
    brightness: getBrightness(reading),
    hue: isTemperature ? null : reading.hue,
    saturation: isTemperature ? null : reading.saturation,
    colorTemperatureMireds: isTemperature
      ? reading.colorTemperatureMireds
      : null,
  };
}

const pickWritableAttributes = state =>
  Object.fromEntries(
    Object.entries(state).filter(
      ([, value]) => typeof value === 'boolean' || Number.isFinite(value),
    ),
  );

/** Creates the lights service: HomeKit on iOS, Google Home on Android. */
export function createLightsService() {
  const {EmberbeatLights} = NativeModules;

  async function read(id) {
    const reading = await EmberbeatLights.readLight(id);
    // `on` has no default, because a restore would write it to the light.
    if (reading.on === null) {
      const error = new Error(`Light ${id} reported no power state`);
      throw Object.assign(error, {code: 'unreachable'});
    }
    return convertToLightState(reading);
  }

  async function openAccessSettings() {
    if (Platform.OS === 'ios') {
      await Linking.openSettings();
      return;
    }
    // Google Home access is an OAuth consent, which Settings cannot grant.
    await EmberbeatLights.requestAccess();
  }

  function addChangeListener(listener) {
    let timerId = null;
    const unsubscribe = addNativeListener(
      EmberbeatLights,
      'lightsChanged',
      () => {
        timerId ??= setTimeout(() => {
          timerId = null;
          listener();
        }, CHANGE_BATCH_INTERVAL_MS);
      },
    );
    return () => {
      clearTimeout(timerId);
      unsubscribe();
    };
  }

  const addReportListener = listener =>
    addNativeListener(EmberbeatLights, 'lightStateChanged', ({id, reading}) => {
      if (reading.on !== null) {
        listener(id, convertToLightState(reading));
      }
    });

  return {
    list: async () => (await EmberbeatLights.listLights()).map(convertToLight),
    read,
    write: (id, state) =>
      EmberbeatLights.writeLight(id, pickWritableAttributes(state)),
    getAccessStatus: () => EmberbeatLights.getAccessStatus(),
    requestAccess: () => EmberbeatLights.requestAccess(),
    openAccessSettings,
    addChangeListener,
    addReportListener,
    setObservedLights: ids => EmberbeatLights.setObservedLights(ids),
    waitForDuration: durationMs => EmberbeatLights.waitForDuration(durationMs),
  };
}
