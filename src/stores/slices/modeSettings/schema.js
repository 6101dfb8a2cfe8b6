import * as v from 'valibot';
import {
  BRIGHTNESS,
  INTENSITY,
  SLEEP_MINUTES,
  SPEED,
  VOLUME,
} from '../../../constants/limits';
import {BEAT_PATTERNS, PACES} from '../../../constants/modes';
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
  pace: v.optional(v.picklist(PACES)),
  brightness: v.optional(createRangeSchema(BRIGHTNESS)),
  intensity: v.optional(createRangeSchema(INTENSITY)),
  speed: v.optional(createRangeSchema(SPEED)),
  isSoundEnabled: v.optional(v.boolean()),
  volume: v.optional(createRangeSchema(VOLUME)),
  lightIds: v.nullish(v.array(textSchema)),
  sleepMinutes: v.nullish(createRangeSchema(SLEEP_MINUTES)),
});

export const modeSettingsSchema = v.object({
  // A repair leaves `undefined`, which would override the default in a spread.
  byModeId: createRecordsSchema(
    v.pipe(overridesSchema, v.transform(omitUndefinedValues)),
  ),
});
