import {filterLights} from '../../utils/lightFilter';
import {canShowPattern} from '../effects/beatPatterns';
import {getNullState, getSnapshotState} from '../lights/restore/finalStates';
import {getMaxEarlyMs} from '../lights/scheduling/pulseTiming';
import {shouldEndEarly} from './sleepDeadline';
import {selectSleepFinalState} from './sleepFinalState';

const isActiveOrFading = ({phase}) =>
  phase === 'active' || phase === 'sleepFade';

const isBeatSession = state =>
  state.phase === 'active' && state.program.type === 'beat';

function selectPauseReason(state) {
  if (state.phase !== 'active') {
    return null;
  }
  if (state.isInterrupted) {
    return 'interruption';
  }
  if (state.suspendedAt !== null) {
    return 'inactive';
  }
  if (state.isBlockedByStorage) {
    return 'storage';
  }
  // A beat-reactive scene falls back to timed motion instead.
  return state.isMicrophoneStalled && isBeatSession(state)
    ? 'microphone'
    : null;
}

function selectSessionState(state) {
  if (state.phase === 'active') {
    return selectPauseReason(state) ? 'paused' : 'running';
  }
  return state.phase === 'sleepFade' ? 'restoring' : state.phase;
}

export const selectSleepEndsAt = state =>
  state.phase === 'active' ? state.sleepEndsAt : null;

function selectShuffleColors(state) {
  const palettes = isBeatSession(state) && state.program.shufflePalettes;
  return palettes ? palettes[state.shuffleIndex % palettes.length] : null;
}

const selectCanFollowBeats = state =>
  !isBeatSession(state) ||
  selectAttachedLights(state).some(
    light =>
      canShowPattern(light, state.program.pattern) &&
      !state.unresponsiveLightIds.includes(light.id),
  );

/** @returns {Status} */
export const selectStatus = state => ({
  id: state.id,
  modeId: state.program?.modeId ?? null,
  state: selectSessionState(state),
  startedAt: state.startedAt,
  sleepEndsAt: selectSleepEndsAt(state),
  pendingSleepTimer: state.pendingSleepTimer,
  pauseReason: selectPauseReason(state),
  endReason: state.endReason,
  isSleepFading: state.phase === 'sleepFade',
  isResumable: state.isResumable && state.phase === 'ended',
  resumeSleepEndsAt: state.isResumable ? state.sleepEndsAt : null,
  audioState:
    isBeatSession(state) && !selectPauseReason(state) ? state.audioState : null,
  shuffleColors: selectShuffleColors(state),
  canFollowBeats: selectCanFollowBeats(state),
  unresponsiveLightIds: state.unresponsiveLightIds,
  timedOutLightIds: state.timedOutLightIds,
  detachedLights: state.detachedLights,
  unrestoredLightIds: state.unrestoredLightIds,
  dimmedLightIds: state.dimmedLightIds,
  areWritesRefused: state.areWritesRefused,
  hasLightControl: state.hasLightControl,
  previewType: state.preview?.type ?? null,
});

const selectSessionLights = state =>
  isActiveOrFading(state)
    ? filterLights(state.lights, state.program.lightIds)
    : [];

function selectPreviewLights({preview, lights}) {
  const {lightId, lightIds, program, calibration} = preview;
  const defaultLightIds = lightId ? [lightId] : program?.lightIds;
  return filterLights(lights, lightIds ?? defaultLightIds).map(light =>
    light.id === lightId ? {...light, ...calibration} : light,
  );
}

const selectAttachedLights = state =>
  selectSessionLights(state).filter(
    light => !state.detachedLights.some(({lightId}) => lightId === light.id),
  );

const selectPlaybackLights = state =>
  state.preview ? selectPreviewLights(state) : selectAttachedLights(state);

/** Returns the lights that a session or a preview needs, or null if there is neither. */
export function selectControlledLights(state) {
  const sessionLights = selectSessionLights(state);
  if (!state.preview) {
    return isActiveOrFading(state) ? sessionLights : null;
  }
  const lights = [...sessionLights, ...selectPreviewLights(state)];
  return [...new Map(lights.map(light => [light.id, light])).values()];
}

/**
 * Returns the GetFinalState for the lights that `state` releases or suspends.
 * @param {boolean} wasPreviewing Whether they were showing a preview until now.
 */
export function selectFinalState(state, wasPreviewing) {
  const {endReason, settings} = state;
  // Suspended, so the session has no `endReason` yet.
  if (state.phase === 'active' && shouldEndEarly(state)) {
    return selectSleepFinalState(state);
  }
  if (wasPreviewing || endReason === 'error') {
    return getSnapshotState;
  }
  if (endReason === 'sleep') {
    return selectSleepFinalState(state);
  }
  return settings.restoreOnExit ? getSnapshotState : getNullState;
}

/** Returns the player's name and input for `updatePlayback`, or null. */
export function selectPlayback(state) {
  const {preview, program, settings, unresponsiveLightIds} = state;
  const lights = selectPlaybackLights(state);
  const input = {lights, unresponsiveLightIds, settings};
  if (!state.isForeground) {
    return null;
  }
  if (preview) {
    return {
      ...input,
      key: `preview:${preview.type}:${preview.lightId}`,
      playerName: preview.type,
      program: preview.program ?? preview,
    };
  }
  if (state.phase === 'sleepFade') {
    return {
      ...input,
      key: 'sleepFade',
      playerName: 'sleepFade',
      program,
      sleepEndsAt: state.sleepEndsAt,
      getFinalState: selectSleepFinalState(state),
    };
  }
  return selectSessionState(state) === 'running'
    ? {
        ...input,
        key: state.id,
        playerName: isBeatSession(state) ? 'beat' : 'scene',
        program,
        shuffleColors: selectShuffleColors(state),
        audioState: state.audioState,
      }
    : null;
}

const isIdentifying = state => state.preview?.type === 'identify';

/** Removes an `identify` preview and its light, which has its own player. */
export function omitIdentifiedLight(state) {
  if (!isIdentifying(state)) {
    return state;
  }
  const lights = state.lights.filter(({id}) => id !== state.preview.lightId);
  return {...state, lights, preview: null};
}

export const selectIdentifyPlayback = state =>
  isIdentifying(state) ? selectPlayback(state) : null;

/** Returns the target of the audio controller. */
export function selectAudioTarget(state) {
  const program =
    state.preview?.program ?? (isActiveOrFading(state) ? state.program : null);
  const isFading = state.phase === 'sleepFade';
  let captureMode = null;
  if (
    isBeatSession(state) ||
    (state.isLevelMeterEnabled && state.isForeground)
  ) {
    captureMode = 'required';
  } else if (program?.beatReactive && !isFading) {
    captureMode = 'optional';
  }
  return {
    captureMode,
    loopKey: program?.soundscape ?? null,
    volume: program?.volume,
    sessionId: state.id,
    isFading,
    isPaused:
      state.isInterrupted || state.isBlockedByStorage || !state.isForeground,
  };
}

// Auto-lock would end the session, or interrupt its restore.
export const selectIsKeepAwakeEnabled = state =>
  isActiveOrFading(state) || state.phase === 'restoring';

export function selectBeatSettings(state) {
  const {sensitivity, micGain, latencyMs} = state.settings;
  const lights = selectPlaybackLights(state);
  return {sensitivity, micGain, leadMs: latencyMs + getMaxEarlyMs(lights)};
}
