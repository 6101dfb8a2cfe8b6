import {selectEnabledLightCount, selectRooms} from '../selectors/lights';
import {selectSnapshots} from '../selectors/session';
import {setLightsEnabled} from '../slices/lightSelection';
import {deleteSnapshots} from '../slices/snapshots';

const countReachableColorLights = room =>
  room.data.filter(light => light.reachable && light.supportsColor).length;

export const setRoomEnabled = (room, enabled) =>
  setLightsEnabled({lightIds: room.data.map(light => light.id), enabled});

/** With nothing enabled, enables the room with the most reachable color lights. */
export const enableDefaultRoom = () => (dispatch, getState) => {
  const [defaultRoom] = [...selectRooms(getState())].sort(
    (first, second) =>
      countReachableColorLights(second) - countReachableColorLights(first),
  );
  if (defaultRoom && selectEnabledLightCount(getState()) === 0) {
    dispatch(setRoomEnabled(defaultRoom, true));
  }
};

export const dismissSnapshots = () => (dispatch, getState) => {
  dispatch(deleteSnapshots(Object.keys(selectSnapshots(getState()))));
};
