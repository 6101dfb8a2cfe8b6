/**
 * The fields of a Mode that affect lights and sound.
 * @typedef {object} Program
 * @property {string} modeId
 * @property {'beat'|'preset'|'saved'} type The type of its Mode.
 * @property {string[]} colors Hex colors.
 * @property {?string[]} [lightIds] Its lights; by default, the enabled ones.
 * @property {number} [brightness] Percent; scales the whole effect.
 * @property {?number} [sleepMinutes] The sleep timer that its start sets.
 * @property {?string[][]} [shufflePalettes] Hex colors that replace `colors` in
 *   turn. Only for 'beat'.
 * @property {string} [pace] One of PACES. Only for 'beat'.
 * @property {string} [pattern] One of BEAT_PATTERNS. Only for 'beat'; the
 *   fields below are only for the other types.
 * @property {string} [presetKey] Selects a preset's effect in place of `motion`.
 * @property {string} [motion] One of MOTIONS.
 * @property {number} [intensity] From 0 to 100.
 * @property {number} [speed] From 0.25 to 4.
 * @property {?string} [soundscape] A key of SOUNDSCAPES, or null for silence.
 * @property {number} [volume] Percent.
 * @property {boolean} [beatReactive]
 */

/**
 * Drives lights outside or over a session. The session's other lights hold
 * their state, except during 'identify'.
 * @typedef {object} Preview
 * @property {string} type The name of its player, which documents other fields.
 * @property {string} [lightId] The light under test.
 * @property {object} [calibration] Fields that override those of that Light.
 * @property {string[]} [lightIds] Its lights; by default `lightId`, or else
 *   those of `program`, or else the enabled ones.
 * @property {Program} [program] Only for 'scene'.
 */

/**
 * The published state of the current or most recent session. A session
 * is "active" while it is running or paused. Times are epoch milliseconds.
 * @typedef {object} Status
 * @property {?string} id The session's id.
 * @property {?string} modeId
 * @property {'idle'|'running'|'paused'|'restoring'|'ended'} state
 * @property {?number} startedAt
 * @property {?('interruption'|'inactive'|'microphone'|'storage')} pauseReason
 * @property {?('stop'|'background'|'sleep'|'error')} endReason
 * @property {?number} sleepEndsAt The active session's sleep deadline.
 * @property {?PendingSleepTimer} pendingSleepTimer The next session's timer.
 * @property {boolean} isSleepFading
 * @property {boolean} isResumable Ended in the background, and not dismissed.
 * @property {?number} resumeSleepEndsAt The resumable session's sleep deadline.
 * @property {?AudioState} audioState Only in Beat Sync.
 * @property {?string[]} shuffleColors The entry of `shufflePalettes` in use.
 * @property {boolean} canFollowBeats False in Beat Sync if no responding light
 *   can show the pattern.
 * @property {string[]} unresponsiveLightIds Of the session or preview.
 * @property {string[]} timedOutLightIds `unresponsiveLightIds`, and each released
 *   light that has not responded since.
 * @property {{lightId: string, reason: 'poweredOff'|'changed'}[]} detachedLights
 *   Excluded from the session after an outside change, until `rejoinLight`.
 * @property {string[]} unrestoredLightIds Have a valid snapshot after a crash or
 *   a failed restore.
 * @property {string[]} dimmedLightIds Have a restorable DimmedRecord.
 * @property {boolean} areWritesRefused Every light is refused or unresponsive.
 * @property {boolean} hasLightControl A session or preview has unreleased lights.
 * @property {?string} previewType
 */
