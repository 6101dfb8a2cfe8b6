import {calibrationSchema} from '../slices/calibration/schema';
import {entitlementSchema} from '../slices/entitlement/schema';
import {lightMemorySchema} from '../slices/lightMemory/schema';
import {lightSelectionSchema} from '../slices/lightSelection/schema';
import {modeSettingsSchema} from '../slices/modeSettings/schema';
import {palettesSchema} from '../slices/palettes/schema';
import {scenesSchema} from '../slices/scenes/schema';
import {settingsSchema} from '../slices/settings/schema';
import {snapshotsSchema} from '../slices/snapshots/schema';

/**
 * @typedef {object} PersistedSlice
 * @property {string} name Its key in the root state.
 * @property {object} schema
 * @property {string} label Its name in the reset confirmation.
 * @property {string} [splitField] Its only field, whose records are each stored
 *   under their own key, so that saving one does not rewrite the others.
 * @property {boolean} [hasOwnErrorMessage] Its caller reports a failed write.
 */

/** @type {PersistedSlice[]} */
export const PERSISTED_SLICES = [
  {name: 'scenes', schema: scenesSchema, label: 'Your saved scenes'},
  {
    name: 'pendingScenes',
    schema: scenesSchema,
    label: 'Scenes waiting for the unlock',
  },
  {name: 'palettes', schema: palettesSchema, label: 'Your own palettes'},
  {
    name: 'entitlement',
    schema: entitlementSchema,
    label: 'Your unlock (Restore purchase brings it back)',
  },
  {
    name: 'lightSelection',
    schema: lightSelectionSchema,
    label: 'Your chosen lights and their brightness caps',
  },
  {
    name: 'modeSettings',
    schema: modeSettingsSchema,
    label: 'Your changes to Beat Sync and the built-in scenes',
  },
  {
    name: 'calibration',
    schema: calibrationSchema,
    label: 'Light delay and microphone settings',
  },
  {
    name: 'settings',
    schema: settingsSchema,
    label: 'Your settings and pinned shortcuts',
  },
  {
    name: 'lightMemory',
    schema: lightMemorySchema,
    label: 'What Emberbeat has learnt about your bulbs',
  },
  {
    name: 'snapshots',
    schema: snapshotsSchema,
    label: 'How your lights were before the last show',
    splitField: 'byLightId',
    hasOwnErrorMessage: true,
  },
];
