import {createLightController} from '../../../src/engine/lights/lightController';
import {getMaxEarlyMs} from '../../../src/engine/lights/scheduling/pulseTiming';
import {createPlayerHost} from '../../../src/engine/session/players/playerHost';
import {INITIAL_STATE} from '../../../src/engine/session/sessionState';
import {createFakeLights} from '../../lights.fake';
import {createFakeLogger} from '../../logger.fake';
import {createFakeSnapshotStore} from '../../snapshotstore.fake';
import {createLights, recordRises, recordWrites} from './testEngine';
import {advanceTime} from './testSession';

function createTestController({
  lights = createLights(1),
  brightnessCap = 100,
  snapshotStore = createFakeSnapshotStore(),
  ...lightOptions
} = {}) {
  const lightsService = createFakeLights({lights, ...lightOptions});
  let unresponsiveLightIds = [];
  const controller = createLightController({
    lightsService,
    snapshotStore,
    logger: createFakeLogger(),
    onStateSent: () => {},
    onStatusChange(status) {
      unresponsiveLightIds = status.unresponsiveLightIds;
    },
  });
  const enabledLights = lightsService
    .getLights()
    .map(light => ({brightnessCap, ...light}));
  const enqueueCommands = getCommand =>
    controller.scheduler.enqueueCommands(
      enabledLights.map(({id}, index) => ({
        lightId: id,
        type: 'ambient',
        ...getCommand(index),
      })),
    );

  return {
    controller,
    lights: lightsService,
    enabledLights,
    snapshotStore,
    writes: recordWrites(lightsService),
    enqueueCommands,
    enqueueForAll: command => enqueueCommands(() => command),
    getUnresponsiveLightIds: () => unresponsiveLightIds,
  };
}

/**
 * Creates a light controller on fakes, and waits for its snapshots. Further
 * options go to `createFakeLights`.
 */
export async function connectTestLights(options) {
  const context = createTestController(options);
  context.controller.controlLights(context.enabledLights);
  await advanceTime(1000);
  return context;
}

/** Plays `program` with beats supplied by the test, so that no audio is analyzed. */
export async function startTestPlayer({
  program,
  settings: settingOverrides,
  audioState = 'tracking',
  ...options
}) {
  const context = await connectTestLights(options);
  const settings = {
    ...INITIAL_STATE.settings,
    latencyMs: 0,
    ...settingOverrides,
  };
  const host = createPlayerHost({
    scheduler: context.controller.scheduler,
    emitBeat: () => {},
    emitLightLevel: () => {},
    playSound: () => {},
  });
  host.updatePlayback({
    key: 'test',
    playerName: program.type === 'beat' ? 'beat' : 'scene',
    program,
    lights: context.enabledLights,
    unresponsiveLightIds: [],
    audioState,
    settings,
  });
  await advanceTime(1200);

  /**
   * Supplies predicted beats, and returns the times at which they are audible.
   * They have a bar position only with a `firstBarPosition`. Further options are
   * fields of each beat, such as its `section`.
   */
  async function playBeats(
    beatCount,
    {tempoBpm = 120, firstBarPosition, ...labels} = {},
  ) {
    const periodMs = 60000 / tempoBpm;
    const leadMs = settings.latencyMs + getMaxEarlyMs(context.enabledLights);
    const startedAt = performance.now();
    const isBarConfident = firstBarPosition !== undefined;
    const beatTimesMs = [];
    for (let count = 1; count <= beatCount; count += 1) {
      beatTimesMs.push(performance.now() + leadMs);
      host.handleBeat({
        timeMs: performance.now() + leadMs,
        periodMs,
        section: 'full',
        ...labels,
        barPosition: isBarConfident ? (firstBarPosition + count - 1) % 4 : null,
        isBarConfident,
      });
      await advanceTime(
        startedAt + Math.round(count * periodMs) - performance.now(),
      );
    }
    return beatTimesMs;
  }

  return {
    ...context,
    host,
    playBeats,
    allWrites: context.writes,
    // These two exclude the lead-in, in which the lights reach the effect.
    writes: recordWrites(context.lights),
    rises: recordRises(context.lights),
  };
}
