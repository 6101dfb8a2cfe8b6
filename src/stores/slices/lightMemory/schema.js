import * as v from 'valibot';
import {createRecordsSchema, timestampSchema} from '../../persistence/fields';
import {percentSchema, snapshotSchema} from '../snapshots/schema';

const dimmedRecordSchema = v.object({
  originalState: snapshotSchema,
  brightness: percentSchema,
  isNightLight: v.boolean(),
  dimmedAt: timestampSchema,
  isDismissed: v.boolean(),
});

export const lightMemorySchema = v.object({
  byLightId: createRecordsSchema(
    v.object({
      brightnessFloor: v.optional(percentSchema, 1),
      dimmed: v.nullish(dimmedRecordSchema, null),
    }),
  ),
});
