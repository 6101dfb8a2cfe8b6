import {getOrCreateValue} from '../../../utils/maps';
import {createTaskQueue} from '../../../utils/taskQueue';
import {hasColor} from '../lightStates';
import {isSnapshotValid, isStillDimmed} from './snapshotValidity';

// The first read waits for the fade and its latency, since a bulb can report
// its level in mid-fade. The others are for a late report.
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
  snapshotStore,
  logger,
}) {
  const taskQueues = new Map();
  // Lights known to be in the state of their snapshot.
  const unmodifiedLightIds = new Set();
  // Lights that were powered on to be read, and have shown no effect since.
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

  /** Returns `state`, or the light's own if a sleep fade has left it dim. */
  function getOwnState(light, state) {
    const {dimmed} = snapshotStore.getLightMemory()[light.id] ?? {};
    const isDimmed = dimmed && isStillDimmed(dimmed, state);
    // The user chose the night light, so a later session returns to it.
    if (isDimmed && !(dimmed.isNightLight && state.on)) {
      return {...dimmed.ownState, on: state.on};
    }
    unmodifiedLightIds.add(light.id);
    return state;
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
      const ownState =
        findEarlierSnapshot(light, state) ?? getOwnState(light, state);
      await saveSnapshot(light, ownState);
      const isWithoutEffect = !state.on || poweredOnLightIds.has(light.id);
      return canPowerOn && isWithoutEffect && !hasAllAttributes(light, ownState)
        ? completeSnapshot(light, isCanceled)
        : state;
    });

  /**
   * Never rejects.
   * @param {boolean} options.isOwnState Whether it is still the light's own state.
   */
  async function deleteSnapshot(lightId, {isOwnState = false} = {}) {
    const snapshot = getSnapshot(lightId);
    unmodifiedLightIds.delete(lightId);
    if (!isOwnState) {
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

  /** Stores `snapshot` as it is. Never rejects. */
  const replaceSnapshot = snapshot =>
    snapshotStore
      .saveSnapshots([snapshot])
      .catch(error => logger.logError('snapshots.save', error));

  /** Stores `state` as the snapshot of a light, and lets it take attributes. */
  const prepareRestore = (light, state) =>
    enqueueTask(light.id, async () => {
      await saveSnapshot(light, state);
      if (!state.on && !light.canWriteWhileOff) {
        await client.powerOnLight(light, () => false);
      }
    }).catch(error => logger.logError('lights.prepareRestore', error));

  return {
    enqueueTask,
    getSnapshot,
    /** @param {?LightState} state Null if the light cannot be read. */
    hasValidSnapshot: (light, state) =>
      light.id in snapshotStore.getSnapshots() &&
      isValid(getSnapshot(light.id), light, state),
    prepareRestore,
    takeSnapshot,
    deleteSnapshot,
    replaceSnapshot,
    isModified: lightId => !unmodifiedLightIds.has(lightId),
    markModified(lightId) {
      unmodifiedLightIds.delete(lightId);
      poweredOnLightIds.delete(lightId);
    },
  };
}
