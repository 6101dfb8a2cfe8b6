/* global currentTime, sampleRate */

/** An audio worklet that posts its input as microphone frames. */
class FrameProcessor extends AudioWorkletProcessor {
  constructor({processorOptions}) {
    super();
    this.samples = new Float32Array(processorOptions.frameSampleCount);
    this.sampleCount = 0;
  }

  process([[inputSamples]]) {
    if (!inputSamples) {
      return true;
    }
    if (this.sampleCount === 0) {
      this.timeSeconds = currentTime;
    }
    this.samples.set(inputSamples, this.sampleCount);
    this.sampleCount += inputSamples.length;
    if (this.sampleCount === this.samples.length) {
      this.port.postMessage({
        samples: this.samples,
        sampleRate,
        timeSeconds: this.timeSeconds,
      });
      this.sampleCount = 0;
    }
    return true;
  }
}

registerProcessor('frame-processor', FrameProcessor);
