import {createNanoEvents} from 'nanoevents';

export function createFakeAudioSession() {
  const emitter = createNanoEvents();
  let audioCategory = 'none';
  let isInterrupted = false;

  return {
    async setAudioCategory(category) {
      audioCategory = category;
    },
    isInterrupted: async () => isInterrupted,
    addInterruptionListener: listener => emitter.on('interruption', listener),

    getAudioCategory: () => audioCategory,
    /** `emitEvent: false` simulates an event that is late or never delivered. */
    setInterrupted(nextIsInterrupted, {emitEvent = true} = {}) {
      isInterrupted = nextIsInterrupted;
      if (emitEvent) {
        emitter.emit('interruption', isInterrupted);
      }
    },
  };
}
