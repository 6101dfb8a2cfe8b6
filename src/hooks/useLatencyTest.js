import {useRef, useState} from 'react';
import {
  appendTap,
  estimateLatencyMs,
  REQUIRED_TAP_COUNT,
} from '../utils/latencyEstimate';
import {useEngineEvent} from './useEngineEvent';
import {usePreviewToggle} from './usePreviewToggle';

const PREVIEW = {type: 'latencyTest'};
const IDLE_TIMEOUT_MS = 30000;
// A user who watches the light taps once more after the last tap is counted.
const RESTART_COOLDOWN_MS = 1500;

/**
 * Runs "Tap to the flash" and calls `onMeasure(latencyMs)` if it succeeds.
 * `status` is 'idle', 'running', 'succeeded', 'scattered' or 'timedOut'.
 * `resetTest()` cancels a running test and clears the last outcome.
 */
export function useLatencyTest(onMeasure) {
  const {isPreviewing, togglePreview} = usePreviewToggle(PREVIEW);
  const [taps, setTaps] = useState([]);
  const [outcome, setOutcome] = useState('idle');
  const latestPulseRef = useRef(null);
  const lastInputAtRef = useRef(null);

  function startTest() {
    const hasJustCompleted =
      taps.length === REQUIRED_TAP_COUNT &&
      performance.now() - lastInputAtRef.current < RESTART_COOLDOWN_MS;
    if (hasJustCompleted) {
      return;
    }
    latestPulseRef.current = null;
    lastInputAtRef.current = performance.now();
    setTaps([]);
    setOutcome('idle');
    togglePreview();
  }

  function endTest(nextOutcome) {
    setOutcome(nextOutcome);
    if (isPreviewing) {
      togglePreview();
    }
  }

  function recordTap(tappedAt) {
    if (latestPulseRef.current === null) {
      return;
    }
    lastInputAtRef.current = tappedAt;
    const nextTaps = appendTap(taps, tappedAt, latestPulseRef.current);
    setTaps(nextTaps);
    if (nextTaps.length < REQUIRED_TAP_COUNT) {
      return;
    }
    const latencyMs = estimateLatencyMs(nextTaps.map(tap => tap.offsetMs));
    if (latencyMs === null) {
      endTest('scattered');
    } else {
      onMeasure(latencyMs);
      endTest('succeeded');
    }
  }

  useEngineEvent('testPulse', pulse => {
    latestPulseRef.current = pulse;
    if (pulse.sentAt - lastInputAtRef.current >= IDLE_TIMEOUT_MS) {
      endTest('timedOut');
    }
  });

  return {
    status: isPreviewing ? 'running' : outcome,
    tapCount: taps.length,
    startTest,
    recordTap,
    resetTest: () => endTest('idle'),
  };
}
