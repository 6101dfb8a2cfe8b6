import {createNanoEvents} from 'nanoevents';

const emitter = createNanoEvents();

/**
 * Restarts every idle timer. SleepIdleGuard reports each touch. A screen
 * reader's action is not a touch, so the control that handles it reports it.
 */
export function reportActivity() {
  emitter.emit('activity');
}

/**
 * Calls `onIdle` after each `timeoutMs` with no activity.
 * @returns {Function} Stops the timer.
 */
export function startIdleTimer(timeoutMs, onIdle) {
  let intervalId = setInterval(onIdle, timeoutMs);
  const removeListener = emitter.on('activity', () => {
    clearInterval(intervalId);
    intervalId = setInterval(onIdle, timeoutMs);
  });
  return () => {
    removeListener();
    clearInterval(intervalId);
  };
}
