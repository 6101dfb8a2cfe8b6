function createAudioParam() {
  return {
    value: 1,
    cancelScheduledValues: jest.fn(),
    setValueAtTime: jest.fn(),
    linearRampToValueAtTime: jest.fn(),
  };
}

const createAudioNode = properties => ({
  ...properties,
  connect(destination) {
    this.destination = destination;
  },
});

/** Creates an AudioContext stub that lists its buffer sources in `sources`. */
export function createAudioContextStub(options) {
  const audioContext = {
    ...options,
    state: 'suspended',
    currentTime: 0,
    destination: {},
    sources: [],
    createGain: () => createAudioNode({gain: createAudioParam()}),
    createBufferSource() {
      const source = createAudioNode({
        playbackRate: createAudioParam(),
        start: jest.fn(),
        stop: jest.fn(),
      });
      audioContext.sources.push(source);
      return source;
    },
    async resume() {
      audioContext.state = 'running';
    },
    async close() {
      audioContext.state = 'closed';
    },
  };
  return audioContext;
}
