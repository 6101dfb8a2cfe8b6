import * as v from 'valibot';
import {LATENCY_MS, MIC_GAIN, SENSITIVITY} from '../../../constants/limits';
import {createSettingSchema} from '../../persistence/fields';

export const calibrationSchema = v.object({
  latencyMs: createSettingSchema(LATENCY_MS),
  micGain: createSettingSchema(MIC_GAIN),
  sensitivity: createSettingSchema(SENSITIVITY),
});
