import {createSelector} from '@reduxjs/toolkit';
import {formatCount} from '../../utils/text';
import {selectSessionLights} from './liveShow';
import {selectLatestMode, selectSessionStatus} from './session';
import {selectReduceFlashing, selectSettings} from './settings';

const SUMMARY_BY_AUDIO_STATE = {
  listening: {icon: 'microphone', label: 'Listening for the beat…'},
  tracking: {icon: 'waveform', label: 'In time with the music'},
  noMusic: {
    icon: 'account-voice',
    label: 'Waiting for music',
    notice: {
      title: 'We can hear sound, but no music.',
      description: 'Your lights glow until a beat starts.',
    },
  },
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
const REFUSED_SUMMARY = {
  icon: 'lightbulb-alert-outline',
  label: 'Waiting for your lights',
  notice: {
    title: "Your lights aren't taking changes",
    description: 'They may be busy. We keep trying.',
  },
};
const NO_LIGHTS_SUMMARY = {
  icon: 'lightbulb-off-outline',
  label: 'No lights are playing',
};
const SWELLING_SUMMARY = {icon: 'waves', label: 'Swelling with the music'};
const NO_BEAT_OUTPUT_SUMMARY = {
  icon: 'waves',
  label: 'Not following the beat',
  notice: {
    title: "These lights can't show the beat",
    description: 'Try another pattern, or choose other lights.',
  },
};

function describePlayingCount(lights, playingCount) {
  const countText = formatCount(lights.length, 'light');
  return playingCount < lights.length
    ? `${playingCount} of ${countText}`
    : countText;
}

function summarizeBeatSync({audioState, canFollowBeats}, reduceFlashing) {
  if (audioState === 'tracking' && !canFollowBeats) {
    return NO_BEAT_OUTPUT_SUMMARY;
  }
  if (audioState === 'tracking' && reduceFlashing) {
    return SWELLING_SUMMARY;
  }
  return SUMMARY_BY_AUDIO_STATE[audioState];
}

const selectRunningSummary = createSelector(
  [
    selectSessionStatus,
    selectLatestMode,
    selectSessionLights,
    selectReduceFlashing,
  ],
  (status, mode, lights, reduceFlashing) => {
    const playingCount = lights.filter(light => !light.absenceReason).length;
    if (playingCount === 0) {
      return NO_LIGHTS_SUMMARY;
    }
    if (status.areWritesRefused) {
      return REFUSED_SUMMARY;
    }
    if (status.audioState !== null) {
      return summarizeBeatSync(status, reduceFlashing);
    }
    return {
      icon: mode?.icon,
      label: describePlayingCount(lights, playingCount),
    };
  },
);

/**
 * The session's state in the user's words: `{icon, label, notice}`. `notice`
 * (`{title, description}`) is present when the state needs an explanation.
 */
export const selectSessionSummary = createSelector(
  [selectSessionStatus, selectRunningSummary, selectSettings],
  (status, runningSummary, {restoreOnExit}) => {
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
    return runningSummary;
  },
);
