import {Platform} from 'react-native';
import {AudioRecorder} from 'react-native-audio-api';
import {check, request} from 'react-native-permissions';

import {createMicrophoneService} from './microphone';

jest.mock('react-native-audio-api', () => ({AudioRecorder: jest.fn()}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const SUCCESS = {status: 'success'};

function mockRecorder() {
  const recorder = {
    isRecording: false,
    onAudioReady: jest.fn(() => SUCCESS),
    clearOnAudioReady: jest.fn(),
    start: jest.fn(async () => {
      if (recorder.isRecording) {
        return {status: 'error', message: 'Recorder is already recording'};
      }
      await Promise.resolve();
      recorder.isRecording = true;
      return SUCCESS;
    }),
    async stop() {
      const result = recorder.isRecording ? SUCCESS : {status: 'error'};
      recorder.isRecording = false;
      return result;
    },
    emitSamples(samples) {
      const [, callback] = recorder.onAudioReady.mock.lastCall;
      const buffer = {sampleRate: 48000, getChannelData: () => samples};
      callback({buffer, numFrames: samples.length, when: 1.5});
    },
  };
  AudioRecorder.mockImplementation(() => recorder);
  return recorder;
}

async function startTestCapture() {
  const recorder = mockRecorder();
  const microphone = createMicrophoneService();
  const onFrame = jest.fn();
  await microphone.startCapture(onFrame);
  return {recorder, microphone, onFrame};
}

beforeEach(() => jest.clearAllMocks());

describe('permission', () => {
  test.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ])('maps the check result %s to %s', async (result, expected) => {
    check.mockResolvedValue(result);

    const status = await createMicrophoneService().getPermissionStatus();

    expect(status).toBe(expected);
  });

  test.each([
    ['ios', 'ios.permission.MICROPHONE'],
    ['android', 'android.permission.RECORD_AUDIO'],
  ])('requests the microphone permission of %s', async (os, expected) => {
    jest.replaceProperty(Platform, 'OS', os);

    await createMicrophoneService().requestPermission();

    expect(request).toHaveBeenCalledWith(expected);
  });

  test('caches a denial that check() cannot report on Android', async () => {
    request.mockResolvedValue('blocked');
    check.mockResolvedValue('denied');
    const microphone = createMicrophoneService();

    await microphone.requestPermission();

    expect(await microphone.getPermissionStatus()).toBe('denied');
  });
});

describe('capture', () => {
  test('creates no recorder at launch', () => {
    createMicrophoneService();

    expect(AudioRecorder).not.toHaveBeenCalled();
  });

  test('requests mono frames of 1024 samples', async () => {
    const {recorder} = await startTestCapture();

    const [options] = recorder.onAudioReady.mock.lastCall;

    expect(options).toMatchObject({bufferLength: 1024, channelCount: 1});
  });

  test('delivers a frame with the sample rate of its buffer', async () => {
    const {recorder, onFrame} = await startTestCapture();
    const samples = new Float32Array(1024).fill(0.25);

    recorder.emitSamples(samples);

    expect(onFrame.mock.calls).toEqual([
      [{samples, sampleRate: 48000, timeSeconds: 1.5}],
    ]);
  });

  test('drops a partial frame', async () => {
    const {recorder, onFrame} = await startTestCapture();

    recorder.emitSamples(new Float32Array(300));

    expect(onFrame).not.toHaveBeenCalled();
  });

  test('drops a frame that arrives while the recorder is stopping', async () => {
    const {recorder, microphone, onFrame} = await startTestCapture();

    microphone.stopCapture();
    recorder.emitSamples(new Float32Array(1024));

    expect(onFrame).not.toHaveBeenCalled();
  });

  test('restarts a recorder that is already running', async () => {
    const {recorder, microphone} = await startTestCapture();

    await microphone.startCapture(jest.fn());

    expect(recorder.start).toHaveBeenCalledTimes(2);
  });

  test('stops a recorder whose start is still pending', async () => {
    const recorder = mockRecorder();
    const {startCapture, stopCapture} = createMicrophoneService();

    await Promise.all([startCapture(jest.fn()), stopCapture()]);

    expect(recorder.isRecording).toBe(false);
  });

  test('rejects when the recorder returns an error status', async () => {
    mockRecorder().start.mockResolvedValue({status: 'error', message: 'busy'});

    const result = createMicrophoneService().startCapture(jest.fn());

    await expect(result).rejects.toThrow('Microphone capture failed: busy');
  });
});
