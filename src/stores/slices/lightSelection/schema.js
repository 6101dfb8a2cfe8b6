import * as v from 'valibot';
import {
  EXTRA_DELAY_MS,
  HUE_OFFSET_DEGREES,
  MIN_BRIGHTNESS,
  SATURATION_OFFSET,
} from '../../../constants/lightCalibration';
import {BRIGHTNESS_CAP} from '../../../constants/limits';
import {
  createRangeSchema,
  createRecordsSchema,
  createSettingSchema,
  textSchema,
} from '../../persistence/fields';

export const lightCalibrationSchema = v.object({
  brightnessCap: v.undefinedable(
    createRangeSchema(BRIGHTNESS_CAP),
    BRIGHTNESS_CAP.default,
  ),
  minBrightness: createSettingSchema(MIN_BRIGHTNESS),
  extraDelayMs: createSettingSchema(EXTRA_DELAY_MS),
  hueOffset: createSettingSchema(HUE_OFFSET_DEGREES),
  saturationOffset: createSettingSchema(SATURATION_OFFSET),
  // Null keeps the `fadeMs` of the lights service.
  hasFade: v.nullish(v.boolean(), null),
});

export const selectionSchema = v.object({
  lightId: v.optional(textSchema),
  enabled: v.undefinedable(v.boolean(), false),
  ...lightCalibrationSchema.entries,
});

export const lightSelectionSchema = v.object({
  byLightId: createRecordsSchema(selectionSchema),
  // From left to right. Lights that are not listed follow, in room order.
  orderedLightIds: v.optional(v.array(textSchema), []),
});
