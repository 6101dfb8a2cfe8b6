// Converts between a scene and the values of the scene editor's form.
import {INTENSITY, SPEED} from '../constants/limits';
import {getBuiltInPalette} from '../constants/palettes';
import {STARTER_SCENES} from '../constants/starterScenes';
import {isShallowEqual} from './equality';
import {createId} from './ids';
import {normalizeText} from './text';

/** Returns a draft of the first starter scene whose name none of `savedScenes` has. */
export function createStarterDraft(savedScenes) {
  const savedNames = new Set(savedScenes.map(scene => scene.name));
  const {paletteId, ...fields} =
    STARTER_SCENES.find(({name}) => !savedNames.has(name)) ?? STARTER_SCENES[0];
  const {colors} = getBuiltInPalette(paletteId);
  return {
    ...fields,
    id: createId(),
    palette: {id: createId(), colors},
    intensity: INTENSITY.default,
    speed: SPEED.default,
    beatReactive: false,
    promptText: '',
  };
}

/** Takes a Mode, so that the form starts from what the scene plays with its settings. */
export const convertModeToFormValues = mode => ({
  name: mode.name,
  landscape: mode.landscape,
  colors: mode.palette.colors,
  motion: mode.motion,
  soundscape: mode.isSoundEnabled ? mode.soundscape : null,
  intensity: mode.intensity,
  speed: mode.speed,
  beatReactive: mode.beatReactive,
});

/**
 * Returns `scene` (or a Mode) with `values` applied. Its palette is replaced,
 * under a new id, only if the colors differ from `initialColors`.
 */
export const applyFormValues = (scene, {colors, ...values}, initialColors) => ({
  ...scene,
  ...values,
  name: normalizeText(values.name),
  soundscape: values.soundscape ?? scene.soundscape,
  isSoundEnabled: values.soundscape !== null,
  palette: isShallowEqual(colors, initialColors)
    ? scene.palette
    : {id: createId(), colors},
});
