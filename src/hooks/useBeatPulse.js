import {useRef} from 'react';
import {
  ReduceMotion,
  useSharedValue,
  withSequence,
} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {selectReduceFlashing} from '../stores/selectors/settings';
import {withFade} from '../utils/animation';
import {useEngineEvent} from './useEngineEvent';

const BEAT_ENVELOPE = {attackMs: 30, releaseMs: 380, minIntervalMs: 0};
const EVENT_ENVELOPE = {attackMs: 60, releaseMs: 800, minIntervalMs: 0};
const SWELL_ENVELOPE = {attackMs: 1200, releaseMs: 1800, minIntervalMs: 3000};

function getEnvelope(eventType, reduceFlashing) {
  if (reduceFlashing || eventType === 'swell') {
    return SWELL_ENVELOPE;
  }
  return eventType === 'beat' ? BEAT_ENVELOPE : EVENT_ENVELOPE;
}

/**
 * Returns a shared value, 0-1, that rises and falls with each audible beat or
 * scene event. With Reduce flashing it swells slowly instead.
 */
export function useBeatPulse() {
  const pulse = useSharedValue(0);
  const startedAtRef = useRef(-Infinity);
  const reduceFlashing = useSelector(selectReduceFlashing);

  useEngineEvent('beat', ({type, strength}) => {
    const envelope = getEnvelope(type, reduceFlashing);
    if (performance.now() - startedAtRef.current < envelope.minIntervalMs) {
      return;
    }
    startedAtRef.current = performance.now();
    pulse.set(
      withSequence(
        ReduceMotion.Never,
        withFade(strength, envelope.attackMs),
        withFade(0, envelope.releaseMs),
      ),
    );
  });

  return pulse;
}
