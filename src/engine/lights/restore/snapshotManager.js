import {getOrCreateValue} from '../../../utils/maps';
import {createTaskQueue} from '../../../utils/taskQueue';
import {hasColor} from '../lightStates';
import {isSnapshotValid} from './snapshotValidity';

// The first read waits for the fade and its latency, since a bulb can report
// a mid-fade brightness. The later reads allow for a late report.
const POWER_ON_FADE_MARGIN = 1.5;
const POWER_ON_READ_DELAYS_MS = [500, 1000, 2000];

const hasAllAttributes = (light, state) =>
  (!light.supportsBrightness || state.brightness > 0) &&
  (!light.supportsColor || hasColor(state));

/**
 * Takes and deletes snapshots. The tasks of one light run in call order, so a
 * snapshot never reads a light in the middle of its restore.
 */
export function createSnapshotManager({
  client,
  observer,
  dimmedLights,
  snapshotStore,
  logger,
}) {
  const taskQueues = new Map();
  // Lights known to be in the state of their snapshot.
  const unmodifiedLightIds = new Set();
  // Lights that were powered on to be read, and have had no effect write since.
  const poweredOnLightIds = new Set();
  // Deleted snapshots, for a light whose reads may still show the last effect.
  const deletedSnapshots = new Map();

  const enqueueTask = (lightId, task) =>
    getOrCreateValue(taskQueues, lightId, createTaskQueue)(task);

  const getSnapshot = lightId => snapshotStore.getSnapshots()[lightId];

  const isValid = (snapshot, light, state) =>
    isSnapshotValid(snapshot, {
      light,
      state,
      lastWriteTime: observer.getLastWriteTime(light.id),
    });

  function findEarlierSnapshot(light, state) {
    const isUnconfirmed = observer.getHistory(light.id).getUnconfirmedState();
    const snapshot =
      getSnapshot(light.id) ??
      (isUnconfirmed && deletedSnapshots.get(light.id));
    return snapshot && isValid(snapshot, light, state) ? snapshot : null;
  }

  function getOriginalState(light, state) {
    const originalState = dimmedLights.findOriginalState(light.id, state);
    if (!originalState) {
      unmodifiedLightIds.add(light.id);
    }
    return originalState ?? state;
  }

  async function saveSnapshot(light, state) {
    const {on, brightness, hue, saturation, colorTemperatureMireds} = state;
    const color = {hue, saturation, colorTemperatureMireds};
    await snapshotStore.saveSnapshots([
      {on, brightness, ...color, lightId: light.id, takenAt: Date.now()},
    ]);
  }

  /** Powers on a light to read the attributes that it reports only while on. */
  async function completeSnapshot(light, isCanceled) {
    let state = null;
    unmodifiedLightIds.delete(light.id);
    poweredOnLightIds.add(light.id);
    await client.powerOnLight(light, isCanceled);
    const fadeDelayMs = POWER_ON_FADE_MARGIN * light.fadeMs;
    for (const delayMs of [fadeDelayMs, ...POWER_ON_READ_DELAYS_MS]) {
      await client.waitForDuration(delayMs);
      state = await client.readLight(light, isCanceled);
      if (isCanceled() || state.on) {
        break;
      }
    }
    if (state?.on) {
      await saveSnapshot(light, {...state, on: false});
    }
    return state;
  }

  /**
   * Reads `light` and persists its snapshot. A valid earlier one is kept, since
   * the light is then showing an effect.
   * @returns {Promise<?LightState>} The light's current state, or null if canceled.
   * @throws The error of a request, or the store's with code `storage_failed`.
   */
  const takeSnapshot = (light, {isCanceled, canPowerOn}) =>
    enqueueTask(light.id, async () => {
      const state = await client.readLight(light, isCanceled);
      if (isCanceled()) {
        return null;
      }
      const originalState =
        findEarlierSnapshot(light, state) ?? getOriginalState(light, state);
      await saveSnapshot(light, originalState);
      const isWithoutEffect = !state.on || poweredOnLightIds.has(light.id);
      return canPowerOn &&
        isWithoutEffect &&
        !hasAllAttributes(light, originalState)
        ? completeSnapshot(light, isCanceled)
        : state;
    });

  /**
   * Never rejects.
   * @param {boolean} options.isRestored Whether the light was restored to it.
   */
  async function deleteSnapshot(lightId, {isRestored = false} = {}) {
    const snapshot = getSnapshot(lightId);
    unmodifiedLightIds.delete(lightId);
    if (!isRestored) {
      deletedSnapshots.delete(lightId);
    } else if (snapshot) {
      deletedSnapshots.set(lightId, snapshot);
    }
    if (snapshot) {
      await snapshotStore
        .deleteSnapshots([lightId])
        .catch(error => logger.logError('snapshots.delete', error));
    }
  }

  /** Stores `snapshot` with its `takenAt` unchanged. Never rejects. */
  const replaceSnapshot = snapshot =>
    snapshotStore
      .saveSnapshots([snapshot])
      .catch(error => logger.logError('snapshots.save', error));

  /** Stores `state` as the snapshot, and powers on a light that needs it for writes. */
  const prepareRestore = (light, state) =>
    enqueueTask(light.id, async () => {
      await saveSnapshot(light, state);
      if (!state.on && !light.canWriteWhileOff) {
        await client.powerOnLight(light, () => false);
      }
    }).catch(error => logger.logError('lights.prepareRestore', error));

  function markModified(lightId) {
    unmodifiedLightIds.delete(lightId);
    poweredOnLightIds.delete(lightId);
  }

  /** Updates `isColorUnchanged`. The observer must have recorded the write. */
  function recordEffectWrite(lightId) {
    markModified(lightId);
    const snapshot = getSnapshot(lightId);
    const expectedState = observer.getHistory(lightId).getExpectedState();
    const isColorUnchanged = 'colorTemperatureMireds' in expectedState;
    if (snapshot && Boolean(snapshot.isColorUnchanged) !== isColorUnchanged) {
      replaceSnapshot({...snapshot, isColorUnchanged});
    }
  }

  return {
    enqueueTask,
    getSnapshot,
    listLightIds: () => Object.keys(snapshotStore.getSnapshots()),
    /** @param {?LightState} state Null if the light cannot be read. */
    hasValidSnapshot: (light, state) =>
      light.id in snapshotStore.getSnapshots() &&
      isValid(getSnapshot(light.id), light, state),
    prepareRestore,
    takeSnapshot,
    deleteSnapshot,
    replaceSnapshot,
    isModified: lightId => !unmodifiedLightIds.has(lightId),
    markModified,
    recordEffectWrite,
  };
}
