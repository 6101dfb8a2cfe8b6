import {getOrCreateValue} from '../../utils/maps';
import {createTaskQueue} from '../../utils/taskQueue';
import {createLightClient} from './connection/lightClient';
import {createRequestLimiter} from './connection/requestLimiter';
import {createLightObserver} from './observation/lightObserver';
import {createDimmedLights} from './restore/dimmedLights';
import {createSnapshotManager} from './restore/snapshotManager';
import {createCommandScheduler} from './scheduling/commandScheduler';
import {createFlashLimiter} from './scheduling/flashLimiter';

/** Creates the dependencies that the light controller's modules share. */
export function createLightComponents({
  lightsService,
  snapshotStore,
  logger,
  onStateSent,
  onObservation,
  onRefusalChange,
}) {
  const observer = createLightObserver({snapshotStore, onObservation});
  const dependencies = {
    lightsService,
    snapshotStore,
    logger,
    observer,
    requestLimiter: createRequestLimiter(onRefusalChange),
    flashLimiter: createFlashLimiter(),
  };
  const client = createLightClient(dependencies);
  const dimmedLights = createDimmedLights(dependencies);
  const snapshotManager = createSnapshotManager({
    ...dependencies,
    client,
    dimmedLights,
  });
  const scheduler = createCommandScheduler({
    ...dependencies,
    onStateSent(light, state, attributes) {
      observer.recordWrite(light, attributes);
      snapshotManager.recordEffectWrite(light.id);
      onStateSent(light, state);
    },
  });
  // Concurrent probes that time out would take all of a queue's capacity.
  const probeQueues = new Map();
  const enqueueProbe = (light, task) =>
    getOrCreateValue(probeQueues, light.queueId, createTaskQueue)(task);
  return {
    ...dependencies,
    client,
    snapshotManager,
    scheduler,
    dimmedLights,
    enqueueProbe,
  };
}
