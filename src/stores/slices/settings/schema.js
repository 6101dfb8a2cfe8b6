import * as v from 'valibot';
import {BEAT_SYNC_MODE_ID} from '../../../constants/modes';
import {textSchema} from '../../persistence/fields';

const DEFAULT_PINNED_MODE_IDS = [BEAT_SYNC_MODE_ID, 'campfire'];

export const settingsSchema = v.object({
  hasCompletedOnboarding: v.optional(v.boolean(), false),
  keepScreenDark: v.optional(v.boolean(), false),
  restoreOnExit: v.optional(v.boolean(), true),
  // null follows the system's Reduce Motion setting.
  reduceFlashing: v.nullish(v.boolean(), null),
  pinnedModeIds: v.optional(v.array(textSchema), DEFAULT_PINNED_MODE_IDS),
});
