import {getLightIds} from '../../utils/lightFilter';
import {
  selectEnabledLightCount,
  selectEnabledLights,
  selectLights,
  selectModeLightIds,
  selectRooms,
} from '../selectors/lights';
import {reorderLights, setLightsEnabled} from '../slices/lightSelection';
import {updateModeSettings} from '../slices/modeSettings';

const countReachableColorLights = room =>
  room.data.filter(light => light.reachable && light.supportsColor).length;

const isInPrimaryHome = room => room.data.some(light => light.isPrimaryHome);

/**
 * With nothing enabled, enables the room of the primary home that has the most
 * reachable color lights.
 */
export const enableDefaultRoom = () => (dispatch, getState) => {
  const [defaultRoom] = [...selectRooms(getState())].sort(
    (first, second) =>
      Number(isInPrimaryHome(second)) - Number(isInPrimaryHome(first)) ||
      countReachableColorLights(second) - countReachableColorLights(first),
  );
  if (defaultRoom && selectEnabledLightCount(getState()) === 0) {
    const lightIds = getLightIds(defaultRoom.data);
    dispatch(setLightsEnabled({lightIds, enabled: true}));
  }
};

/** A null `lightIds` selects the enabled lights. */
export const setModeLightIds = (modeId, lightIds) =>
  updateModeSettings({modeId, changes: {lightIds}});

/** Adds or removes lights for one mode only. Ids of unlisted lights are kept. */
export const setModeLightsEnabled =
  ({modeId, lightIds, enabled}) =>
  (dispatch, getState) => {
    const currentIds =
      selectModeLightIds(getState(), modeId) ??
      getLightIds(selectEnabledLights(getState()));
    const otherIds = currentIds.filter(id => !lightIds.includes(id));
    dispatch(
      setModeLightIds(modeId, enabled ? [...otherIds, ...lightIds] : otherIds),
    );
  };

/** Orders `lightIds` from left to right. Every other light keeps its index. */
export const setLightOrder = lightIds => (dispatch, getState) => {
  const homeLightIds = getLightIds(selectLights(getState()));
  dispatch(reorderLights({lightIds, homeLightIds}));
};
