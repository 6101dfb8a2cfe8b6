import * as v from 'valibot';
import {SLEEP_MINUTES} from '../../../constants/limits';
import {BEAT_SYNC_MODE_ID} from '../../../constants/modes';
import {
  createSettingSchema,
  textSchema,
  timestampSchema,
} from '../../persistence/fields';

const DEFAULT_PINNED_MODE_IDS = [BEAT_SYNC_MODE_ID, 'campfire'];

const pendingSleepTimerSchema = v.object({
  durationMs: v.pipe(v.number(), v.minValue(0)),
  expiresAt: timestampSchema,
});

export const settingsSchema = v.object({
  hasCompletedOnboarding: v.optional(v.boolean(), false),
  keepScreenDark: v.optional(v.boolean(), false),
  restoreOnExit: v.optional(v.boolean(), true),
  // null follows the system's Reduce Motion setting.
  reduceFlashing: v.nullish(v.boolean(), null),
  pinnedModeIds: v.optional(v.array(textSchema), DEFAULT_PINNED_MODE_IDS),
  hasSeenLeaveNotice: v.optional(v.boolean(), false),
  lastSleepMinutes: createSettingSchema(SLEEP_MINUTES),
  endsWithNightLight: v.optional(v.boolean(), false),
  endsEarlyOnLeave: v.optional(v.boolean(), false),
  pendingSleepTimer: v.nullish(pendingSleepTimerSchema, null),
  hasUnfinishedSleepTimer: v.optional(v.boolean(), false),
});
