import {createNanoEvents} from 'nanoevents';
import {isShallowEqual} from '../utils/equality';
import {createId} from '../utils/ids';
import {createLifecycleMonitor} from './session/lifecycleMonitor';
import {createSessionOutputs} from './session/sessionOutputs';
import {selectStatus} from './session/sessionSelectors';
import * as transitions from './session/sessionState';
import {createStateStore} from './session/stateStore';
import {createWallClock} from './session/wallClock';

export const INITIAL_STATUS = selectStatus(transitions.INITIAL_STATE);

/**
 * Creates the engine that runs sessions and previews. docs/engine.md lists its
 * methods and events.
 * @param {SnapshotStore} options.snapshotStore
 */
export function createSessionEngine({services, snapshotStore}) {
  const emitter = createNanoEvents();
  let status = INITIAL_STATUS;

  const {dispatch} = createStateStore(transitions.INITIAL_STATE, state => {
    outputs.applyState(state);
    publishStatus(selectStatus(state));
  });
  const wallClock = createWallClock(jumpMs =>
    dispatch(transitions.applyClockJump, jumpMs),
  );
  const outputs = createSessionOutputs({
    services,
    snapshotStore,
    emitter,
    wallClock,
    dispatch,
  });
  const lifecycleMonitor = createLifecycleMonitor({
    services,
    wallClock,
    dispatch,
  });
  const setFields = fields => dispatch(transitions.assignFields, fields);

  function publishStatus(nextStatus) {
    if (!isShallowEqual(status, nextStatus)) {
      status = nextStatus;
      emitter.emit('status', status);
    }
  }

  function startSession(program) {
    dispatch(transitions.finishSleepFade);
    dispatch(transitions.startSession, {
      id: createId(),
      program,
      now: wallClock.readTime(),
    });
    lifecycleMonitor.refreshInterruption();
  }

  function stopSession({forceRestore = false} = {}) {
    dispatch(transitions.stopSession, forceRestore ? 'error' : 'stop');
    return outputs.waitUntilReleased();
  }

  function startPreview(preview) {
    dispatch(transitions.finishSleepFade);
    dispatch(transitions.startPreview, preview);
  }

  function stopPreview() {
    dispatch(transitions.stopPreview);
    return outputs.waitUntilReleased();
  }

  function setSleepTimer(durationMs) {
    dispatch(transitions.setSleepTimer, {
      durationMs,
      now: wallClock.readTime(),
    });
    if (durationMs !== null) {
      lifecycleMonitor.runSystemDialog(outputs.requestNotificationPermission);
    }
  }

  /** Stops the session and releases every resource. The restore still finishes. */
  function dispose() {
    emitter.events = {};
    lifecycleMonitor.dispose();
    outputs.lightController.dispose();
    dispatch(transitions.stopSession);
    setFields({isLevelMeterEnabled: false});
  }

  return {
    updateSettings: changes => dispatch(transitions.updateSettings, changes),
    updateLights: lights => setFields({lights}),
    startSession,
    updateProgram: changes => dispatch(transitions.updateProgram, changes),
    stopSession,
    setSleepTimer,
    restorePendingTimer: pendingTimer =>
      dispatch(transitions.restorePendingTimer, {
        pendingTimer,
        now: wallClock.readTime(),
      }),
    dismissResume: () => dispatch(transitions.dismissResume),
    startPreview,
    stopPreview,
    startLevelMeter: () => setFields({isLevelMeterEnabled: true}),
    stopLevelMeter: () => setFields({isLevelMeterEnabled: false}),
    triggerSceneEvent: outputs.triggerSceneEvent,
    rejoinLight: outputs.lightController.rejoinLight,
    checkStoredSnapshots: outputs.lightController.checkStoredSnapshots,
    restoreStoredSnapshots: outputs.lightController.restoreStoredSnapshots,
    dismissStoredSnapshots: outputs.lightController.dismissStoredSnapshots,
    runSystemDialog: lifecycleMonitor.runSystemDialog,
    getStatus: () => status,
    getLightStates: outputs.getLightStates,
    getTempoBpm: outputs.getTempoBpm,
    addListener: (eventName, listener) => emitter.on(eventName, listener),
    dispose,
  };
}
