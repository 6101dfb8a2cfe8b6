import {createLightController} from '../lights/lightController';
import {createAudioAnalyzer} from './audio/audioAnalyzer';
import {createAudioController} from './audio/audioController';
import {createFrameEvents} from './frameEvents';
import {createPlayerHost} from './players/playerHost';
import {
  omitIdentifiedLight,
  selectAudioTarget,
  selectBeatSettings,
  selectControlledLights,
  selectFinalState,
  selectIdentifyPlayback,
  selectIsKeepAwakeEnabled,
  selectPlayback,
  selectSleepEndsAt,
} from './sessionSelectors';
import {
  advanceShuffle,
  applyLightStatus,
  assignFields,
  expireSleepTimer,
  finishRestore,
  stopPreview,
  stopSession,
} from './sessionState';
import {createSleepTimer} from './sleepTimer';

/**
 * Owns the engine's side effects. `applyState` reconciles each of them
 * with a state and is idempotent, so no order of events can leak a resource.
 */
export function createSessionOutputs({
  services,
  snapshotStore,
  emitter,
  wallClock,
  dispatch,
}) {
  const frameEvents = createFrameEvents(emitter);
  const lightController = createLightController({
    lightsService: services.lights,
    snapshotStore,
    logger: services.logger,
    onStateSent: frameEvents.recordLightState,
    onStatusChange: lightStatus => dispatch(applyLightStatus, lightStatus),
    onRestoreFailure: () => emitter.emit('restoreFailure'),
  });
  const audioAnalyzer = createAudioAnalyzer({
    onBeat: beat => playerHost.handleBeat(beat),
    onLevel(level) {
      playerHost.handleLevel(level);
      emitter.emit('level', level);
    },
    onTempoChange: tempoBpm => emitter.emit('tempo', tempoBpm),
    onAudioStateChange: audioState => dispatch(assignFields, {audioState}),
  });
  const audioController = createAudioController({
    services,
    onFrame: audioAnalyzer.processFrame,
    onCaptureReset: audioAnalyzer.reset,
    onStallChange: isMicrophoneStalled =>
      dispatch(assignFields, {isMicrophoneStalled}),
    onError: code => emitter.emit('error', {code}),
  });
  const playerHost = createPlayerHost({
    scheduler: lightController.scheduler,
    playSound: audioController.playSound,
    emitBeat: frameEvents.emitBeat,
    emitTestPulse: pulse => emitter.emit('testPulse', pulse),
    emitLightLevel(level) {
      if (!audioController.isReceivingFrames()) {
        emitter.emit('level', level);
      }
    },
    onShuffleDue: () => dispatch(advanceShuffle),
    onSleepFadeEnd: () => dispatch(stopSession),
  });
  const identifyHost = createPlayerHost({
    scheduler: lightController.scheduler,
    onPreviewEnd: () => dispatch(stopPreview),
  });
  const sleepTimer = createSleepTimer({
    services,
    wallClock,
    onExpire: () => dispatch(expireSleepTimer),
  });
  let isKeepAwakeEnabled = false;
  let wasPreviewing = false;
  let lightsReleased = Promise.resolve();
  // Incremented to ignore the late completion of a superseded release.
  let controlId = 0;

  async function releaseLights(getFinalState) {
    const ownControlId = controlId;
    frameEvents.discardLightStates();
    await lightController.releaseLights(
      getFinalState,
      playerHost.listPauseCommands(),
    );
    if (controlId === ownControlId) {
      dispatch(finishRestore);
    }
  }

  function applyLights(state) {
    const lights = selectControlledLights(state);
    const getFinalState = selectFinalState(state, wasPreviewing);
    wasPreviewing = state.preview !== null;
    lightController.setForeground(state.isForeground);
    if (!lights) {
      lightsReleased = releaseLights(getFinalState);
      return;
    }
    controlId += 1;
    if (state.phase === 'restoring') {
      // A preview has taken over the lights, with their snapshots.
      dispatch(finishRestore);
    }
    if (state.isForeground) {
      lightController.controlLights(lights, {
        previewLightId: state.preview?.lightId,
        canPowerOn: state.phase !== 'sleepFade',
      });
    } else {
      lightController.suspendLights(
        getFinalState,
        playerHost.listPauseCommands(),
      );
    }
  }

  function applyKeepAwake(state) {
    if (isKeepAwakeEnabled !== selectIsKeepAwakeEnabled(state)) {
      isKeepAwakeEnabled = !isKeepAwakeEnabled;
      services.keepAwake.setKeepAwakeEnabled(isKeepAwakeEnabled);
    }
  }

  function applyState(state) {
    // Lights come first, so that a stopping player cannot write to released ones.
    applyLights(state);
    const playerState = omitIdentifiedLight(state);
    identifyHost.updatePlayback(selectIdentifyPlayback(state));
    playerHost.updatePlayback(selectPlayback(playerState));
    audioAnalyzer.updateSettings(selectBeatSettings(playerState));
    audioController.updateTarget(selectAudioTarget(state));
    sleepTimer.setDeadline(selectSleepEndsAt(state));
    applyKeepAwake(state);
  }

  async function waitUntilReleased() {
    await Promise.all([lightsReleased, audioController.waitUntilApplied()]);
  }

  return {
    applyState,
    waitUntilReleased,
    triggerSceneEvent: playerHost.triggerEvent,
    getLightStates: frameEvents.getLightStates,
    getTempoBpm: audioAnalyzer.getTempoBpm,
    lightController,
    requestNotificationPermission: sleepTimer.requestNotificationPermission,
  };
}
