import {refreshHome, updateDevice} from '../slices/device';

export const requestHomeAccess =
  () =>
  async (dispatch, _getState, {engine, services}) => {
    // A failed request is not an error here: the refresh reports the outcome.
    await Promise.allSettled([
      engine.runSystemDialog(services.lights.requestAccess),
    ]);
    await dispatch(refreshHome());
  };

export const openHomeAccessSettings =
  () =>
  async (dispatch, _getState, {engine, services}) => {
    await Promise.allSettled([
      engine.runSystemDialog(services.lights.openAccessSettings),
    ]);
    await dispatch(refreshHome());
  };

export const refreshMicrophoneStatus =
  () =>
  async (dispatch, _getState, {services}) => {
    const microphoneStatus = await services.microphone.getPermissionStatus();
    dispatch(updateDevice({microphoneStatus}));
  };

export const requestMicrophoneAccess =
  () =>
  async (dispatch, _getState, {engine, services}) => {
    const microphoneStatus = await engine.runSystemDialog(
      services.microphone.requestPermission,
    );
    dispatch(updateDevice({microphoneStatus}));
  };

export const openMicrophoneSettings =
  () =>
  async (dispatch, _getState, {services}) => {
    await services.microphone.openPermissionSettings();
    await dispatch(refreshMicrophoneStatus());
  };
