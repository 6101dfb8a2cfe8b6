import * as v from 'valibot';
import {INTENSITY, SPEED} from '../../../constants/limits';
import {BEAT_PATTERNS} from '../../../constants/modes';
import {
  createRangeSchema,
  createRecordsSchema,
  omitUndefinedValues,
  textSchema,
} from '../../persistence/fields';

// An absent field means the mode's own default.
const overridesSchema = v.object({
  paletteId: v.optional(textSchema),
  pattern: v.optional(v.picklist(BEAT_PATTERNS)),
  intensity: v.optional(createRangeSchema(INTENSITY)),
  speed: v.optional(createRangeSchema(SPEED)),
  isSoundEnabled: v.optional(v.boolean()),
});

export const modeSettingsSchema = v.object({
  // A repair leaves `undefined`, which would override the default in a spread.
  byModeId: createRecordsSchema(
    v.pipe(overridesSchema, v.transform(omitUndefinedValues)),
  ),
});
