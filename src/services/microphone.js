import {Platform} from 'react-native';
import {AudioRecorder} from 'react-native-audio-api';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

import {FRAME_SAMPLE_COUNT} from '../constants/limits';
import {createTaskQueue} from '../utils/taskQueue';

const CAPTURE_OPTIONS = {
  sampleRate: 44100,
  bufferLength: FRAME_SAMPLE_COUNT,
  channelCount: 1,
};

function createPermissionAdapter() {
  const permission =
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.MICROPHONE
      : PERMISSIONS.ANDROID.RECORD_AUDIO;
  // On Android, check() cannot distinguish "denied" from "never requested".
  let hasRequested = false;

  function convertToPermissionStatus(result) {
    if (result === RESULTS.GRANTED) {
      return 'granted';
    }
    return result === RESULTS.DENIED && !hasRequested
      ? 'undetermined'
      : 'denied';
  }

  return {
    async getPermissionStatus() {
      return convertToPermissionStatus(await check(permission));
    },

    async requestPermission() {
      const result = await request(permission);
      hasRequested = true;
      return convertToPermissionStatus(result);
    },

    openPermissionSettings: () => openSettings('application'),
  };
}

// AudioRecorder reports a failure in its result instead of throwing.
function assertSuccess(result) {
  if (result.status === 'error') {
    throw new Error(`Microphone capture failed: ${result.message}`);
  }
}

function createCaptureAdapter() {
  // The native start() and stop() run on a thread pool, in no fixed order.
  const enqueueTask = createTaskQueue();
  let recorder = null;
  let frameListener = null;

  function emitFrame({buffer, numFrames, when}) {
    // The recorder flushes a partial frame when its stream closes.
    if (numFrames === FRAME_SAMPLE_COUNT) {
      frameListener?.({
        samples: buffer.getChannelData(0),
        sampleRate: buffer.sampleRate,
        timeSeconds: when,
      });
    }
  }

  async function stopRecorder() {
    recorder?.clearOnAudioReady();
    // Without file output, the only error result is "not recording".
    await recorder?.stop();
  }

  async function startRecorder() {
    await stopRecorder();
    recorder ??= new AudioRecorder();
    assertSuccess(recorder.onAudioReady(CAPTURE_OPTIONS, emitFrame));
    assertSuccess(await recorder.start());
  }

  return {
    startCapture(onFrame) {
      frameListener = onFrame;
      return enqueueTask(startRecorder);
    },

    stopCapture() {
      frameListener = null;
      return enqueueTask(stopRecorder);
    },
  };
}

/**
 * Creates the microphone service. `startCapture(onFrame)` delivers mono frames,
 * `{samples, sampleRate, timeSeconds}`, in memory only. `timeSeconds` is the
 * audio clock at the frame's first sample and restarts at each capture.
 */
export function createMicrophoneService() {
  return {...createPermissionAdapter(), ...createCaptureAdapter()};
}
