import {isShallowEqual} from '../../utils/equality';

/**
 * Holds a state that changes only through pure transitions. `onChange(state)`
 * is never reentered: if it dispatches, it runs again with the newest state.
 */
export function createStateStore(initialState, onChange) {
  let state = initialState;
  let isNotifying = false;

  function notifyUntilStable() {
    let notifiedState = null;
    isNotifying = true;
    try {
      while (notifiedState !== state) {
        notifiedState = state;
        onChange(notifiedState);
      }
    } finally {
      isNotifying = false;
    }
  }

  /** Replaces the state with `transition(state, payload)`. */
  function dispatch(transition, payload) {
    const nextState = transition(state, payload);
    if (isShallowEqual(state, nextState)) {
      return;
    }
    state = nextState;
    if (!isNotifying) {
      notifyUntilStable();
    }
  }

  return {dispatch};
}
