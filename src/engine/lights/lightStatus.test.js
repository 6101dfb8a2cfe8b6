import {startOnBulbs, stopAndWait} from '../../../dev/testing/engine/realBulbs';
import {createTestEngine} from '../../../dev/testing/engine/testEngine';
import {
  advanceTime,
  resetClockBeforeEach,
} from '../../../dev/testing/engine/testSession';

resetClockBeforeEach();

const setErrorCodes = (lights, errorCode) =>
  lights.getLights().forEach(({id}) => lights.setErrorCode(id, errorCode));

describe.each(['busy', 'quota_exceeded', 'access_denied', 'timeout'])(
  'when every request fails with %s',
  errorCode => {
    async function startWithErrors() {
      const context = await startOnBulbs({
        kind: 'bridged',
        presetKey: 'campfire',
        lightCount: 2,
      });
      setErrorCodes(context.lights, errorCode);
      await advanceTime(7000);
      return context;
    }

    test('sets areWritesRefused', async () => {
      const {engine} = await startWithErrors();

      expect(engine.getStatus().areWritesRefused).toBe(true);
    });

    test('clears areWritesRefused once requests succeed', async () => {
      const {engine, lights} = await startWithErrors();

      setErrorCodes(lights, null);
      await advanceTime(12000);

      expect(engine.getStatus().areWritesRefused).toBe(false);
    });
  },
);

test('does not set areWritesRefused while one light accepts writes', async () => {
  const {engine, lights} = await startOnBulbs({
    presetKey: 'campfire',
    lightCount: 2,
  });

  lights.setErrorCode('light-0', 'busy');
  await advanceTime(10000);

  expect(engine.getStatus().areWritesRefused).toBe(false);
});

test('keeps a light in timedOutLightIds after a preview', async () => {
  const {engine, lights} = createTestEngine();
  lights.setErrorCode('light-0', 'timeout');
  engine.startPreview({type: 'palette', colors: ['#00FF00']});
  await advanceTime(10000);

  await stopAndWait({engine});

  expect(engine.getStatus().timedOutLightIds).toEqual(['light-0']);
});
