import {FRAME_SAMPLE_COUNT} from '../../src/constants/limits';
import {createDemoSong} from '../demoSong';

const UNPROCESSED_AUDIO = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

function playSignal(context, {samples, sampleRate, loop}) {
  const buffer = new AudioBuffer({length: samples.length, sampleRate});
  buffer.copyToChannel(samples, 0);
  const source = new AudioBufferSourceNode(context, {buffer, loop});
  source.connect(context.destination);
  source.start();
}

async function captureStream(context, stream, emitFrame) {
  await context.audioWorklet.addModule(
    new URL('./frameProcessor.mjs', import.meta.url),
  );
  const processor = new AudioWorkletNode(context, 'frame-processor', {
    numberOfOutputs: 0,
    processorOptions: {frameSampleCount: FRAME_SAMPLE_COUNT},
  });
  processor.port.onmessage = message => emitFrame(message.data);
  context.createMediaStreamSource(stream).connect(processor);
}

/**
 * Extends the microphone fake for the browser. During capture its signal, by
 * default the demo track, is also played aloud; `connectDeviceInput` replaces
 * the signal with the computer's microphone.
 */
export function createPreviewMicrophone(fakeMicrophone) {
  // The demo track is synthesized on first use, which keeps the launch fast.
  let input = null;
  let context = null;

  async function restartAudio() {
    context?.close();
    context = null;
    if (!fakeMicrophone.isCapturing()) {
      return;
    }
    input ??= {signal: {...createDemoSong(), loop: true}};
    context = new AudioContext();
    if (input.signal) {
      playSignal(context, input.signal);
    }
    fakeMicrophone.setSignal(input.signal);
    if (input.stream) {
      await captureStream(context, input.stream, fakeMicrophone.emitFrame);
    }
  }

  function setInput(nextInput) {
    input?.stream?.getTracks().forEach(track => track.stop());
    input = nextInput;
    return restartAudio();
  }

  return {
    ...fakeMicrophone,
    async startCapture(onFrame) {
      await fakeMicrophone.startCapture(onFrame);
      await restartAudio();
    },
    async stopCapture() {
      await fakeMicrophone.stopCapture();
      await restartAudio();
    },

    playDemoTrack: () => setInput(null),
    playSilence: () =>
      setInput({signal: {samples: new Float32Array(1), sampleRate: 44100}}),
    setSignal: signal => setInput({signal}),
    async connectDeviceInput() {
      const stream = await navigator.mediaDevices.getUserMedia({
        audio: UNPROCESSED_AUDIO,
      });
      await setInput({signal: null, stream});
    },
  };
}
