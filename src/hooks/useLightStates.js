import {useEffect, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {useEngine} from '../context/RuntimeContext';
import {selectCalibration} from '../stores/selectors/settings';
import {createTimerGroup} from '../utils/timers';
import {useEngineEvent} from './useEngineEvent';

/**
 * Returns a shared value with each light's `{hue, saturation, brightness}` by
 * id. It changes `latencyMs` after a command is sent, as the real light does.
 */
export function useLightStates() {
  const engine = useEngine();
  const latencyMs = useSelector(state => selectCalibration(state).latencyMs);
  const lightStates = useSharedValue(engine.getLightStates());
  const [timers] = useState(createTimerGroup);

  useEffect(() => {
    // An event can arrive between the first render and the subscription.
    lightStates.set(engine.getLightStates());
    return timers.cancelAll;
  }, [engine, lightStates, timers]);

  useEngineEvent('lights', () => {
    const sentStates = engine.getLightStates();
    timers.scheduleTimeout(latencyMs, () => lightStates.set(sentStates));
  });

  return lightStates;
}
