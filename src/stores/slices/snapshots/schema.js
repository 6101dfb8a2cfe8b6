import * as v from 'valibot';
import {
  createRangeSchema,
  createRecordsSchema,
  textSchema,
  timestampSchema,
} from '../../persistence/fields';

const percentSchema = createRangeSchema({min: 0, max: 100});
const degreesSchema = createRangeSchema({min: 0, max: 360});

// `on` and `brightness` have no default: a restore must never write a guess.
const snapshotSchema = v.object({
  on: v.boolean(),
  brightness: percentSchema,
  hue: v.nullish(degreesSchema, null),
  saturation: v.nullish(percentSchema, null),
  colorTemperatureMireds: v.nullish(v.pipe(v.number(), v.finite()), null),
  lightId: textSchema,
  takenAt: v.optional(timestampSchema, 0),
});

export const snapshotsSchema = v.object({
  byLightId: createRecordsSchema(snapshotSchema),
});
