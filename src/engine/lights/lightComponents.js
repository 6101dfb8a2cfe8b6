import {getOrCreateValue} from '../../utils/maps';
import {createTaskQueue} from '../../utils/taskQueue';
import {createFlashLimiter} from '../effects/flashLimiter';
import {createLightClient} from './connection/lightClient';
import {createRequestLimiter} from './connection/requestLimiter';
import {createLightObserver} from './observation/lightObserver';
import {createDimmedLights} from './restore/dimmedLights';
import {createSnapshotManager} from './restore/snapshotManager';
import {createCommandScheduler} from './scheduling/commandScheduler';

/** Creates the objects that the parts of the light controller share. */
export function createLightComponents({
  lightsService,
  snapshotStore,
  logger,
  onStateSent,
  onObservation,
  onRefusalChange,
}) {
  const observer = createLightObserver({snapshotStore, onObservation});
  const base = {
    lightsService,
    snapshotStore,
    logger,
    observer,
    requestLimiter: createRequestLimiter(onRefusalChange),
    flashLimiter: createFlashLimiter(),
  };
  const client = createLightClient(base);
  const snapshotManager = createSnapshotManager({...base, client});
  const scheduler = createCommandScheduler({
    ...base,
    onStateSent(light, state, attributes) {
      snapshotManager.markModified(light.id);
      observer.recordWrite(light, attributes);
      onStateSent(light, state);
    },
  });
  const dimmedLights = createDimmedLights(base);
  // Concurrent probes that time out would take all of a queue's capacity.
  const probeQueues = new Map();
  const enqueueProbe = (light, task) =>
    getOrCreateValue(probeQueues, light.queueId, createTaskQueue)(task);
  return {
    ...base,
    client,
    snapshotManager,
    scheduler,
    dimmedLights,
    enqueueProbe,
  };
}
