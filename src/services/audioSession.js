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

const isInCall = () => NativeModules.EmberbeatCallState.isInCall();

const addCallListener = listener =>
  addNativeListener(
    NativeModules.EmberbeatCallState,
    'callStateChanged',
    listener,
  );

// A mixable playback session activates during a call, so calls come from CallKit.
// The session's own interruptions cover the rest, such as an alarm or Siri.
function createIosAudioSession(logger) {
  const emitter = createNanoEvents();
  const enqueueTask = createTaskQueue();
  const causes = {hasCall: false, isSessionInterrupted: false};
  const isInterrupted = () => causes.hasCall || causes.isSessionInterrupted;
  let currentCategory = 'none';
  let lastActiveCategory = 'playback';

  function updateCauses(changes) {
    const wasInterrupted = isInterrupted();
    Object.assign(causes, changes);
    if (isInterrupted() !== wasInterrupted) {
      emitter.emit('interruption', isInterrupted());
    }
  }

  async function changeCategory(category) {
    currentCategory = category;
    await applyIosCategory(category, logger);
    if (category !== 'none') {
      lastActiveCategory = category;
      updateCauses({isSessionInterrupted: false});
    }
  }

  // iOS does not guarantee an "ended" event, so a successful activation replaces it.
  async function probeInterruption() {
    if (causes.hasCall || !causes.isSessionInterrupted) {
      return;
    }
    try {
      await applyIosCategory(lastActiveCategory, logger);
      await applyIosCategory(currentCategory, logger);
    } catch (error) {
      logger.logError('audioSession.probeInterruption', error);
      return;
    }
    updateCauses({isSessionInterrupted: false});
  }

  function handleCallState(hasCall) {
    if (hasCall !== causes.hasCall) {
      updateCauses({hasCall});
      enqueueTask(probeInterruption);
    }
  }

  // The library activates the session by itself when an AudioContext starts,
  // and its default options would stop other apps' music.
  AudioManager.setAudioSessionOptions(IOS_SESSION_OPTIONS.playback);
  AudioManager.observeAudioInterruptions(true);
  AudioManager.addSystemEventListener('interruption', ({type}) =>
    updateCauses({isSessionInterrupted: type === 'began'}),
  );
  addCallListener(handleCallState);
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      enqueueTask(probeInterruption);
    }
  });

  return {
    setAudioCategory: category => enqueueTask(() => changeCategory(category)),
    async isInterrupted() {
      // A suspended app misses call events.
      handleCallState(await isInCall());
      return isInterrupted();
    },
    addInterruptionListener: listener => emitter.on('interruption', listener),
  };
}

// AudioManager.observeAudioInterruptions takes audio focus on Android, which
// pauses other apps' music, so calls are detected from the audio mode instead.
function createAndroidAudioSession() {
  return {
    // Android has no session categories: streams mix unless one takes focus.
    setAudioCategory: async () => {},
    isInterrupted: isInCall,
    addInterruptionListener: addCallListener,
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
