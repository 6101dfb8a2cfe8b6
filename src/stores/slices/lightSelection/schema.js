import * as v from 'valibot';
import {BRIGHTNESS_CAP} from '../../../constants/limits';
import {
  createRangeSchema,
  createRecordsSchema,
  textSchema,
} from '../../persistence/fields';

export const selectionSchema = v.object({
  lightId: v.optional(textSchema),
  enabled: v.undefinedable(v.boolean(), false),
  brightnessCap: v.undefinedable(
    createRangeSchema(BRIGHTNESS_CAP),
    BRIGHTNESS_CAP.default,
  ),
});

export const lightSelectionSchema = v.object({
  byLightId: createRecordsSchema(selectionSchema),
});
