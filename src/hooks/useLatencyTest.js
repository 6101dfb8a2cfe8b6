import {useRef, useState} from 'react';
import {useEngine} from '../context/RuntimeContext';
import {
  appendTap,
  estimateLatencyMs,
  REQUIRED_TAP_COUNT,
} from '../utils/latencyEstimate';
import {useEngineEvent} from './useEngineEvent';

const IDLE_TIMEOUT_MS = 30000;
// An extra tap within this many periods of completion starts no new test.
const RESTART_COOLDOWN_PERIOD_COUNT = 1.5;

// `areWritesRefused` alone stays false while another light of a session responds.
const isNoLightResponding = (status, lightIds) =>
  status.areWritesRefused ||
  lightIds.every(id => status.unresponsiveLightIds.includes(id));

/**
 * Runs "Tap to the flash" and calls `onMeasure(measuredMs)` if it succeeds.
 * `status` is 'idle', 'running', 'succeeded', 'scattered', 'timedOut' or
 * 'unresponsive', which ends when a failed light responds. `resetTest()` cancels
 * a running test and clears its outcome.
 * @param {{lightIds: string[]}} previewFields Fields of the test's Preview.
 */
export function useLatencyTest(previewFields, onMeasure) {
  const engine = useEngine();
  const [taps, setTaps] = useState([]);
  const [result, setResult] = useState({status: 'idle'});
  // The engine publishes its status before React applies `result`.
  const isRunningRef = useRef(false);
  const latestPulseRef = useRef(null);
  const lastInputAtRef = useRef(null);
  // `previewFields.lightIds` can lose a light when it becomes unreachable.
  const testedLightIdsRef = useRef([]);

  function startTest() {
    const hasJustCompleted =
      taps.length === REQUIRED_TAP_COUNT &&
      performance.now() - lastInputAtRef.current <
        RESTART_COOLDOWN_PERIOD_COUNT * latestPulseRef.current.periodMs;
    if (hasJustCompleted) {
      return;
    }
    latestPulseRef.current = null;
    lastInputAtRef.current = performance.now();
    isRunningRef.current = true;
    testedLightIdsRef.current = previewFields.lightIds;
    setTaps([]);
    setResult({status: 'running'});
    engine.startPreview({type: 'latencyTest', ...previewFields});
  }

  function endTest(status, measuredMs) {
    const wasRunning = isRunningRef.current;
    isRunningRef.current = false;
    const failedLightIds = engine
      .getStatus()
      .unresponsiveLightIds.filter(id =>
        testedLightIdsRef.current.includes(id),
      );
    setResult({status, measuredMs, failedLightIds});
    if (wasRunning && engine.getStatus().previewType === 'latencyTest') {
      engine.stopPreview();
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
    const measuredMs = estimateLatencyMs(nextTaps.map(tap => tap.offsetMs));
    if (measuredMs === null) {
      endTest('scattered');
    } else {
      onMeasure(measuredMs);
      endTest('succeeded', measuredMs);
    }
  }

  useEngineEvent(
    'testPulse',
    pulse => {
      latestPulseRef.current = pulse;
      if (isNoLightResponding(engine.getStatus(), previewFields.lightIds)) {
        endTest('unresponsive');
      } else if (pulse.sentAt - lastInputAtRef.current >= IDLE_TIMEOUT_MS) {
        endTest('timedOut');
      }
    },
    result.status === 'running',
  );

  useEngineEvent('status', ({previewType, timedOutLightIds}) => {
    const hasLightReturned =
      result.status === 'unresponsive' &&
      result.failedLightIds.some(id => !timedOutLightIds.includes(id));
    if (
      isRunningRef.current ? previewType !== 'latencyTest' : hasLightReturned
    ) {
      endTest('idle');
    }
  });

  return {
    ...result,
    tapCount: taps.length,
    handleTap: result.status === 'running' ? recordTap : startTest,
    resetTest: () => endTest('idle'),
  };
}
