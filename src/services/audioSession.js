import {createNanoEvents} from 'nanoevents';
import {AppState, NativeModules, Platform} from 'react-native';
import {AudioManager} from 'react-native-audio-api';

import {createTaskQueue} from '../utils/taskQueue';
import {addNativeListener} from './nativeEvents';

// mixWithOthers keeps other apps' music playing. allowBluetoothHFP is omitted
// because it switches Bluetooth speakers to call quality.
const IOS_SESSION_OPTIONS = {
  record: {
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: [
      'mixWithOthers',
      'defaultToSpeaker',
      'allowBluetoothA2DP',
      'allowAirPlay',
    ],
  },
  playback: {
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  },
};

async function applyIosCategory(category, logger) {
  if (category === 'none') {
    // iOS reports "busy" if audio I/O is still stopping, but deactivates anyway.
    await AudioManager.setAudioSessionActivity(false).catch(error =>
      logger.logError('audioSession.deactivate', error),
    );
    return;
  }
  AudioManager.setAudioSessionOptions(IOS_SESSION_OPTIONS[category]);
  await AudioManager.setAudioSessionActivity(true);
}

function createIosAudioSession(logger) {
  const emitter = createNanoEvents();
  const enqueueTask = createTaskQueue();
  let currentCategory = 'none';
  let lastActiveCategory = 'playback';
  let isInterrupted = false;

  function setInterrupted(value) {
    if (isInterrupted !== value) {
      isInterrupted = value;
      emitter.emit('interruption', value);
    }
  }

  async function changeCategory(category) {
    currentCategory = category;
    await applyIosCategory(category, logger);
    if (category !== 'none') {
      lastActiveCategory = category;
      setInterrupted(false);
    }
  }

  // iOS does not guarantee an "ended" event. Activation fails during a call, so
  // a successful one shows that the interruption is over.
  async function probeInterruption() {
    try {
      await applyIosCategory(lastActiveCategory, logger);
      await applyIosCategory(currentCategory, logger);
    } catch (error) {
      logger.logError('audioSession.probeInterruption', error);
      return;
    }
    setInterrupted(false);
  }

  // The library activates the session by itself when an AudioContext starts,
  // and its default options would stop other apps' music.
  AudioManager.setAudioSessionOptions(IOS_SESSION_OPTIONS.playback);
  AudioManager.observeAudioInterruptions(true);
  AudioManager.addSystemEventListener('interruption', ({type}) =>
    setInterrupted(type === 'began'),
  );
  AppState.addEventListener('change', appState => {
    if (appState === 'active' && isInterrupted) {
      enqueueTask(probeInterruption);
    }
  });

  return {
    setAudioCategory: category => enqueueTask(() => changeCategory(category)),
    isInterrupted: async () => isInterrupted,
    addInterruptionListener: listener => emitter.on('interruption', listener),
  };
}

// AudioManager.observeAudioInterruptions takes audio focus on Android, which
// pauses other apps' music, so calls are detected from the audio mode instead.
function createAndroidAudioSession() {
  const {EmberbeatCallState} = NativeModules;

  return {
    // Android has no session categories: streams mix unless one takes focus.
    setAudioCategory: async () => {},
    isInterrupted: () => EmberbeatCallState.isInCall(),
    addInterruptionListener: listener =>
      addNativeListener(EmberbeatCallState, 'callStateChanged', listener),
  };
}

/**
 * Creates the audio session service. `setAudioCategory` takes 'record',
 * 'playback' or 'none', and rejects if the session cannot be activated.
 */
export function createAudioSessionService(logger) {
  return Platform.OS === 'ios'
    ? createIosAudioSession(logger)
    : createAndroidAudioSession();
}
