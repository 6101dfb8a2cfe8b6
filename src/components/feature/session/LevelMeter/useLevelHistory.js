import {useRef} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {useEngineEvent} from '../../../../hooks/useEngineEvent';
import {selectIsReduceMotionEnabled} from '../../../../stores/selectors/device';
import {MAX_BAR_COUNT} from './barPath';

const BAR_INTERVAL_MS = 60;
const REDUCED_MOTION_BAR_INTERVAL_MS = 500;
const SILENT_LEVELS = new Array(MAX_BAR_COUNT).fill(0);

/** Returns a shared value with the peak `level` of each recent interval, oldest first. */
export function useLevelHistory() {
  const sharedLevels = useSharedValue(SILENT_LEVELS);
  // Reading a shared value blocks on the UI thread, so this is the source copy.
  const historyRef = useRef({levels: SILENT_LEVELS, peak: 0, updatedAt: 0});
  const intervalMs = useSelector(selectIsReduceMotionEnabled)
    ? REDUCED_MOTION_BAR_INTERVAL_MS
    : BAR_INTERVAL_MS;

  useEngineEvent('level', level => {
    const history = historyRef.current;
    history.peak = Math.max(history.peak, level);
    if (performance.now() - history.updatedAt >= intervalMs) {
      const levels = [...history.levels.slice(1), history.peak];
      historyRef.current = {levels, peak: 0, updatedAt: performance.now()};
      sharedLevels.set(levels);
    }
  });

  return sharedLevels;
}
