import * as v from 'valibot';
import {
  createRangeSchema,
  createRecordsSchema,
  textSchema,
  timestampSchema,
} from '../../persistence/fields';

export const percentSchema = createRangeSchema({min: 0, max: 100});
const degreesSchema = createRangeSchema({min: 0, max: 360});

const colorEntries = {
  hue: v.nullish(degreesSchema, null),
  saturation: v.nullish(percentSchema, null),
  colorTemperatureMireds: v.nullish(v.pipe(v.number(), v.finite()), null),
};

const finalStateSchema = v.object({
  on: v.boolean(),
  brightness: v.nullish(percentSchema, null),
  ...colorEntries,
});

// `on` and `brightness` have no default: a restore must never write a guess.
export const snapshotSchema = v.object({
  on: v.boolean(),
  brightness: v.nullable(percentSchema),
  ...colorEntries,
  finalState: v.optional(finalStateSchema),
  isColorUnchanged: v.optional(v.boolean()),
  lightId: textSchema,
  takenAt: v.optional(timestampSchema, 0),
});

export const snapshotsSchema = v.object({
  byLightId: createRecordsSchema(snapshotSchema),
});
