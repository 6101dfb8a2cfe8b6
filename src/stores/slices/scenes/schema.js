import * as v from 'valibot';
import {getDefaultLandscape, LANDSCAPES} from '../../../constants/landscapes';
import {INTENSITY, SPEED} from '../../../constants/limits';
import {MOTIONS} from '../../../constants/modes';
import {DEFAULT_MOTION, DEFAULT_SCENE_NAME} from '../../../constants/sceneAi';
import {SOUNDSCAPES} from '../../../constants/soundscapes';
import {
  colorsSchema,
  createEntityStateSchema,
  createSettingSchema,
  textSchema,
  timestampSchema,
} from '../../persistence/fields';

const sceneFieldsSchema = v.object({
  id: textSchema,
  name: v.optional(textSchema, DEFAULT_SCENE_NAME),
  // A scene embeds its palette, so both are deleted together.
  palette: v.object({id: textSchema, colors: colorsSchema}),
  // A copy of a user palette that was deleted while the scene's settings chose it.
  retainedPalette: v.optional(
    v.object({id: textSchema, name: textSchema, colors: colorsSchema}),
  ),
  landscape: v.optional(v.picklist(LANDSCAPES)),
  motion: v.optional(v.picklist(MOTIONS), DEFAULT_MOTION),
  intensity: createSettingSchema(INTENSITY),
  speed: createSettingSchema(SPEED),
  soundscape: v.nullish(v.picklist(Object.keys(SOUNDSCAPES)), null),
  // Absent until the user changes it.
  isSoundEnabled: v.optional(v.boolean()),
  beatReactive: v.optional(v.boolean(), false),
  promptText: v.optional(v.string(), ''),
  createdAt: v.optional(timestampSchema, () => Date.now()),
});

const sceneSchema = v.pipe(
  sceneFieldsSchema,
  v.transform(scene => ({
    ...scene,
    landscape: scene.landscape ?? getDefaultLandscape(scene),
  })),
);

export const scenesSchema = createEntityStateSchema(sceneSchema);
