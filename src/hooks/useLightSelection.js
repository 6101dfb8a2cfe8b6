import {useCallback, useRef, useState} from 'react';
import {useSelector, useStore} from 'react-redux';
import {
  selectEnabledLightCount,
  selectModeLightIds,
  selectModeLights,
} from '../stores/selectors/lights';
import {setLightsEnabled} from '../stores/slices/lightSelection';
import {setModeLightIds, setModeLightsEnabled} from '../stores/thunks/lights';
import {getLightIds} from '../utils/lightFilter';

/**
 * Edits the `lightIds` of `modeId`. It edits the enabled lights instead without
 * `modeId`, after `setHasOwnLights(false)`, or if the mode had neither
 * `lightIds` nor an enabled light at mount.
 */
export function useLightSelection(modeId) {
  const {dispatch, getState} = useStore();
  const selectedLights = useSelector(state => selectModeLights(state, modeId));
  const ownLightIds = useSelector(state => selectModeLightIds(state, modeId));
  const [editsEnabledLights, setEditsEnabledLights] = useState(
    () =>
      !modeId || (!ownLightIds && selectEnabledLightCount(getState()) === 0),
  );
  const previousOwnLightIdsRef = useRef(null);

  const setLightsSelected = useCallback(
    (lightIds, enabled) =>
      dispatch(
        editsEnabledLights
          ? setLightsEnabled({lightIds, enabled})
          : setModeLightsEnabled({modeId, lightIds, enabled}),
      ),
    [dispatch, editsEnabledLights, modeId],
  );

  function setHasOwnLights(hasOwnLights) {
    previousOwnLightIdsRef.current =
      ownLightIds ?? previousOwnLightIdsRef.current;
    const lightIds =
      previousOwnLightIdsRef.current ?? getLightIds(selectedLights);
    dispatch(setModeLightIds(modeId, hasOwnLights ? lightIds : null));
    setEditsEnabledLights(!hasOwnLights);
  }

  return {selectedLights, ownLightIds, setLightsSelected, setHasOwnLights};
}
