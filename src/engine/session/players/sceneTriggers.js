import {PRESETS} from '../../../constants/presets';

// Faster events would merge on the lights while their sounds accumulate.
const MIN_TRIGGER_INTERVAL_MS = 400;
// At that interval, these span more than the longest event.
const MAX_EVENT_COUNT = 12;

/** Records the events that the user fires in a scene. */
export function createSceneTriggers() {
  let events = [];
  let eventCount = 0;
  let triggeredAt = -Infinity;

  const canTrigger = ({presetKey}) =>
    PRESETS.some(preset => preset.presetKey === presetKey && preset.trigger) &&
    performance.now() - triggeredAt >= MIN_TRIGGER_INTERVAL_MS;

  /** @param {number} timeMs Scene time. */
  function addEvent(timeMs) {
    events = [...events, {index: eventCount, timeMs}].slice(-MAX_EVENT_COUNT);
    eventCount += 1;
    triggeredAt = performance.now();
  }

  return {canTrigger, addEvent, listEvents: () => events};
}
