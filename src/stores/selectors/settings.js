import {selectIsReduceMotionEnabled} from './device';

export const selectSettings = state => state.settings;

export const selectHasCompletedOnboarding = state =>
  state.settings.hasCompletedOnboarding;

export const selectCalibration = state => state.calibration;

export const selectReduceFlashing = state =>
  state.settings.reduceFlashing ?? selectIsReduceMotionEnabled(state);
