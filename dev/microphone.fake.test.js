import {FRAME_SAMPLE_COUNT} from '../src/constants/limits';
import {createFakeMicrophone} from './microphone.fake';

const FRAME_MS = 25;

afterEach(() => jest.restoreAllMocks());

test.each([
  [1000, 40],
  [5000, 80],
])(
  'a timer that fires at %i ms delivers %i frames',
  async (elapsedMs, expectedFrameCount) => {
    const microphone = createFakeMicrophone();
    const onFrame = jest.fn();
    const getTimeMs = jest.spyOn(performance, 'now').mockReturnValue(0);
    microphone.setSignal({
      samples: new Float32Array(0),
      sampleRate: (FRAME_SAMPLE_COUNT * 1000) / FRAME_MS,
    });
    await microphone.startCapture(onFrame);

    getTimeMs.mockReturnValue(elapsedMs);
    jest.runOnlyPendingTimers();
    await microphone.stopCapture();

    expect(onFrame).toHaveBeenCalledTimes(expectedFrameCount);
  },
);
