import {shallowEqual, useSelector} from 'react-redux';

const OMITTED_FIELDS = {
  brightness: undefined,
  intensity: undefined,
  speed: undefined,
  volume: undefined,
};

/**
 * Returns `selectMode`'s Mode without the fields that sliders set, so that a
 * drag does not render the caller on every move.
 */
export function useModeAppearance(selectMode) {
  return useSelector(state => {
    const mode = selectMode(state);
    return mode && {...mode, ...OMITTED_FIELDS};
  }, shallowEqual);
}
