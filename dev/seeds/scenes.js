import {LANDSCAPES} from '../../src/constants/landscapes';
import {MOTIONS} from '../../src/constants/modes';
import {BUILT_IN_PALETTES} from '../../src/constants/palettes';

const DAY_MS = 24 * 60 * 60 * 1000;

export function createSavedScene({
  id = 'scene-1',
  colors = ['#0E5185', '#2EC4D6', '#A9508F', '#FFB070'],
  ...overrides
} = {}) {
  return {
    id,
    name: 'Dusk Tide',
    palette: {id: `${id}-palette`, colors},
    landscape: 'sea',
    motion: 'drift',
    intensity: 50,
    speed: 1,
    soundscape: 'waves',
    beatReactive: false,
    promptText: 'calm ocean at dusk',
    createdAt: Date.now(),
    ...overrides,
  };
}

/** Creates `sceneCount` scenes, one day apart, newest first. */
export const createNumberedScenes = sceneCount =>
  Array.from({length: sceneCount}, (_value, index) =>
    createSavedScene({
      id: `scene-${index + 1}`,
      name: `Scene ${index + 1}`,
      colors: BUILT_IN_PALETTES[index % BUILT_IN_PALETTES.length].colors,
      landscape: LANDSCAPES[index % LANDSCAPES.length],
      motion: MOTIONS[index % MOTIONS.length],
      createdAt: Date.now() - index * DAY_MS,
    }),
  );
