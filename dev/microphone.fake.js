import {FRAME_SAMPLE_COUNT} from '../src/constants/limits';

const SILENCE = {samples: new Float32Array(0), sampleRate: 44100};

// Frames older than this are dropped, as in an overrun of a capture buffer.
const MAX_BACKLOG_MS = 2000;

/** Returns one frame of `signal`. A signal that does not loop ends in silence. */
function readSamples({samples, loop}, frameIndex) {
  const frameSamples = new Float32Array(FRAME_SAMPLE_COUNT);
  const sampleIndex = frameIndex * FRAME_SAMPLE_COUNT;
  const startIndex = loop ? sampleIndex % samples.length : sampleIndex;
  const chunk = samples.subarray(startIndex, startIndex + FRAME_SAMPLE_COUNT);
  frameSamples.set(chunk);
  if (loop) {
    for (let index = chunk.length; index < FRAME_SAMPLE_COUNT; index += 1) {
      frameSamples[index] = samples[(startIndex + index) % samples.length];
    }
  }
  return frameSamples;
}

/** The `microphone` service, which plays a given signal in real time. */
export function createFakeMicrophone({
  permissionStatus = 'granted',
  permissionRequestResult = 'granted',
} = {}) {
  let signal = SILENCE;
  let capture = null;
  let timer = null;

  function restartPlayback() {
    clearTimeout(timer);
    if (!capture || !signal) {
      return;
    }
    const playedSignal = signal;
    const {sampleRate, burstSize = 1} = playedSignal;
    const frameMs = (FRAME_SAMPLE_COUNT / sampleRate) * 1000;
    const startedAt = performance.now();
    const clockOffsetMs = startedAt - capture.startedAt;

    // A burst is delivered once the last sample of its last frame exists.
    // A late timer also delivers the backlog.
    function scheduleBurst(nextIndex) {
      const burstEndIndex = nextIndex + burstSize;
      const dueAt = startedAt + Math.ceil(burstEndIndex * frameMs);
      timer = setTimeout(
        () => {
          const elapsedMs = performance.now() - startedAt;
          const oldestIndex = Math.floor(
            (elapsedMs - MAX_BACKLOG_MS) / frameMs,
          );
          const startIndex = Math.max(nextIndex, oldestIndex);
          const endIndex = Math.max(
            burstEndIndex,
            Math.floor(elapsedMs / frameMs),
          );
          scheduleBurst(endIndex);
          for (let index = startIndex; index < endIndex; index += 1) {
            capture?.onFrame({
              samples: readSamples(playedSignal, index),
              sampleRate,
              timeSeconds: (clockOffsetMs + index * frameMs) / 1000,
            });
          }
        },
        Math.max(0, dueAt - performance.now()),
      );
    }

    scheduleBurst(0);
  }

  return {
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      if (permissionStatus === 'undetermined') {
        permissionStatus = permissionRequestResult;
      }
      return permissionStatus;
    },
    async openPermissionSettings() {
      permissionStatus = permissionRequestResult;
    },
    async startCapture(onFrame) {
      if (permissionStatus !== 'granted') {
        throw new Error(
          `Capture needs permission, status is ${permissionStatus}`,
        );
      }
      capture = {onFrame, startedAt: performance.now()};
      restartPlayback();
    },
    async stopCapture() {
      capture = null;
      clearTimeout(timer);
    },

    setPermissionStatus(status) {
      permissionStatus = status;
    },
    setPermissionRequestResult(status) {
      permissionRequestResult = status;
    },
    isCapturing: () => capture !== null,
    /** @param {?{samples, sampleRate, loop, burstSize}} nextSignal Null stops the frames. */
    setSignal(nextSignal) {
      signal = nextSignal;
      restartPlayback();
    },
    emitFrame: frame => capture?.onFrame(frame),
  };
}
