import {createSelector} from '@reduxjs/toolkit';
import {formatCount} from '../../utils/text';
import {selectEnabledLightCount} from './lights';
import {selectLatestMode, selectSessionStatus} from './session';
import {selectSettings} from './settings';

const SUMMARY_BY_AUDIO_STATE = {
  listening: {icon: 'microphone', label: 'Listening for the beat…'},
  tracking: {icon: 'waveform', label: 'In time with the music'},
  silent: {
    icon: 'music-note-off',
    label: 'Waiting for music',
    notice: {
      title: "Can't hear any music.",
      description: 'Play it through a speaker.',
    },
  },
};

const SUMMARY_BY_PAUSE_REASON = {
  inactive: {icon: 'pause', label: 'Paused'},
  storage: {icon: 'pause', label: 'Waiting for storage space'},
  interruption: {
    icon: 'phone-paused',
    label: 'Paused',
    notice: {
      title: 'Paused for a call or alert',
      description: 'The show carries on when it ends.',
    },
  },
  microphone: {
    icon: 'microphone-off',
    label: 'Paused',
    notice: {
      title: 'The microphone is busy',
      description: "The show carries on when it's free.",
    },
  },
};

const FADING_SUMMARY = {
  icon: 'weather-night',
  label: 'Fading out…',
  notice: {
    title: 'Good night',
    description: 'Your lights are fading. Stop skips to the end.',
  },
};
const RESTORING_SUMMARY = {icon: 'restore', label: 'Putting your lights back…'};
const STOPPING_SUMMARY = {icon: 'stop', label: 'Stopping…'};

/**
 * The session's state in the user's words: `{icon, label, notice}`. `notice`
 * (`{title, description}`) is present when the state needs an explanation.
 */
export const selectSessionSummary = createSelector(
  [
    selectSessionStatus,
    selectLatestMode,
    selectEnabledLightCount,
    selectSettings,
  ],
  (status, mode, lightCount, {restoreOnExit}) => {
    if (status.isSleepFading) {
      return FADING_SUMMARY;
    }
    if (status.endReason !== null) {
      const isRestoring = restoreOnExit && status.endReason !== 'sleep';
      return isRestoring ? RESTORING_SUMMARY : STOPPING_SUMMARY;
    }
    if (status.pauseReason !== null) {
      return SUMMARY_BY_PAUSE_REASON[status.pauseReason];
    }
    if (status.audioState !== null) {
      return SUMMARY_BY_AUDIO_STATE[status.audioState];
    }
    return {icon: mode?.icon, label: formatCount(lightCount, 'light')};
  },
);
