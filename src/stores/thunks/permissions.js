import {HOME_PLATFORM_TEXT} from '../../constants/homePlatform';
import {showToast} from '../../utils/toast';
import {refreshHome, updateDevice} from '../slices/device';

async function runHomeAccessDialog(dispatch, {engine, services}, openDialog) {
  try {
    await engine.runSystemDialog(openDialog);
  } catch (error) {
    services.logger.logError('lights.accessDialog', error);
    showToast(`Couldn't reach ${HOME_PLATFORM_TEXT.appName}. Try again.`);
  }
  await dispatch(refreshHome());
}

export const requestHomeAccess =
  () =>
  (dispatch, _getState, {engine, services}) =>
    runHomeAccessDialog(
      dispatch,
      {engine, services},
      services.lights.requestAccess,
    );

export const openHomeAccessSettings =
  () =>
  (dispatch, _getState, {engine, services}) =>
    runHomeAccessDialog(
      dispatch,
      {engine, services},
      services.lights.openAccessSettings,
    );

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
