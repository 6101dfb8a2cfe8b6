import {createPresetProgram} from '../../../../dev/testing/engine/programs';
import {
  createTestEngine,
  recordEvents,
} from '../../../../dev/testing/engine/testEngine';
import {
  advanceTime,
  resetClockBeforeEach,
  simulateAnsweredCall,
  startTestSession,
} from '../../../../dev/testing/engine/testSession';

resetClockBeforeEach();

const QUIET_CAMPFIRE = createPresetProgram('campfire', {volume: 50});

const getGain = soundscape => soundscape.getFade().targetVolume;

describe('volume', () => {
  test.each([
    [0, 0],
    [10, 0.01],
    [75, 0.5625],
    [100, 1],
  ])('applies %i percent live as a gain of %d', async (volume, expected) => {
    const {engine, soundscape} = await startTestSession({
      program: QUIET_CAMPFIRE,
    });

    engine.updateProgram({volume});
    await advanceTime(0);

    expect(getGain(soundscape)).toBeCloseTo(expected, 4);
  });

  test('is set before the loop starts', async () => {
    const {engine, soundscape} = createTestEngine();
    let initialGain = null;
    jest.spyOn(soundscape, 'playLoop').mockImplementation(async () => {
      initialGain = getGain(soundscape);
    });

    engine.startSession(QUIET_CAMPFIRE);
    await advanceTime(0);

    expect(initialGain).toBe(0.25);
  });

  test('changes without restarting the loop', async () => {
    const {engine, soundscape} = await startTestSession();
    const playLoop = jest.spyOn(soundscape, 'playLoop');

    engine.updateProgram({volume: 20});
    await advanceTime(0);

    expect(playLoop).not.toHaveBeenCalled();
  });

  test('is applied again after a call', async () => {
    const context = await startTestSession({program: QUIET_CAMPFIRE});

    await simulateAnsweredCall(context, 5000);

    expect(getGain(context.soundscape)).toBe(0.25);
  });

  test('is not reset before the sleep fade', async () => {
    const {engine, soundscape} = await startTestSession({
      program: QUIET_CAMPFIRE,
    });
    const fadeVolume = jest.spyOn(soundscape, 'fadeVolume');

    engine.setSleepTimer(1000);
    await advanceTime(2000);

    expect(fadeVolume.mock.calls).toEqual([[0, 10000]]);
  });
});

describe('a soundscape that failed to load', () => {
  async function startWithLoadError() {
    const context = createTestEngine();
    context.soundscape.setLoadFailing(true);
    context.engine.startSession(QUIET_CAMPFIRE);
    await advanceTime(100);
    return context;
  }

  test('loads at the next start of the same mode', async () => {
    const {engine, soundscape} = await startWithLoadError();
    soundscape.setLoadFailing(false);

    engine.startSession(QUIET_CAMPFIRE);
    await advanceTime(100);

    expect(soundscape.getLoopKey()).toBe('fire');
    expect(getGain(soundscape)).toBe(0.25);
  });

  test('reports no further error on a volume change', async () => {
    const {engine} = await startWithLoadError();
    const errors = recordEvents(engine, 'error');

    engine.updateProgram({volume: 20});
    await advanceTime(100);

    expect(errors).toEqual([]);
  });
});
