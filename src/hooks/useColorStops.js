import {useState} from 'react';
import {PALETTE_COLOR_COUNT} from '../constants/limits';
import {
  createColorStops,
  createDistinctStop,
  updateColorStop,
} from '../utils/colorStops';

function appendStop(state, newStop) {
  if (state.stops.length >= PALETTE_COLOR_COUNT.max) {
    return state;
  }
  return {stops: [...state.stops, newStop], selectedIndex: state.stops.length};
}

function deleteSelectedStop(state) {
  if (state.stops.length <= PALETTE_COLOR_COUNT.min) {
    return state;
  }
  const stops = state.stops.filter(
    (_stop, index) => index !== state.selectedIndex,
  );
  return {
    stops,
    selectedIndex: Math.min(state.selectedIndex, stops.length - 1),
  };
}

function selectStopById(state, stopId) {
  const selectedIndex = state.stops.findIndex(stop => stop.id === stopId);
  return selectedIndex === -1 ? state : {...state, selectedIndex};
}

const updateStopById = (state, stopId, changes) => ({
  ...selectStopById(state, stopId),
  stops: state.stops.map(stop =>
    stop.id === stopId ? updateColorStop(stop, changes) : stop,
  ),
});

/** The palette editor's unsaved colors. Adding or updating a stop also selects it. */
export function useColorStops(initialHexColors) {
  const [{stops, selectedIndex}, setState] = useState(() => ({
    stops: createColorStops(initialHexColors),
    selectedIndex: 0,
  }));

  return {
    stops,
    selectedIndex,
    selectStop: stopId => setState(state => selectStopById(state, stopId)),
    updateStop: (stopId, changes) =>
      setState(state => updateStopById(state, stopId, changes)),
    addStop: () =>
      setState(state => appendStop(state, createDistinctStop(state.stops))),
    removeSelectedStop: () => setState(deleteSelectedStop),
  };
}
