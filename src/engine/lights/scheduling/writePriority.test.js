import {createLights} from '../../../../dev/testing/engine/testEngine';
import {connectTestLights} from '../../../../dev/testing/engine/testPlayer';
import {
  advanceTime,
  resetClockBeforeEach,
} from '../../../../dev/testing/engine/testSession';

resetClockBeforeEach();

const WHITE = {brightness: 40, hue: 0, saturation: 0};
const BLUE = {brightness: 40, hue: 240, saturation: 100};
const PALE_ORANGE = {brightness: 40, hue: 40, saturation: 30};

/** Returns the attributes written to a bridged light in `state`, in order. */
async function recordAttributes(state, command) {
  const {enqueueForAll, writes} = await connectTestLights({
    lights: createLights(1, {
      bridgeId: 'hue',
      state: {colorTemperatureMireds: null, ...state},
    }),
  });
  enqueueForAll(command);
  await advanceTime(1000);
  return writes.map(write => write.attributes);
}

test('writes both color attributes to a bridge in one call', async () => {
  expect(await recordAttributes(BLUE, PALE_ORANGE)).toEqual([
    {hue: 40, saturation: 30},
  ]);
});

test('keeps the previous hue for white', async () => {
  expect(await recordAttributes(BLUE, WHITE)).toEqual([
    {hue: 240, saturation: 0},
  ]);
});

test('dims a light that powers on at 100% before it changes color', async () => {
  const attributes = await recordAttributes(
    {on: false, brightness: 100, colorTemperatureMireds: 370},
    {...BLUE, brightness: 10},
  );

  expect(attributes.slice(0, 2)).toEqual([{on: true}, {brightness: 10}]);
});

test('writes a small change within 2 s while events fill a bridge', async () => {
  const {enqueueCommands, writes} = await connectTestLights({
    lights: createLights(12, {bridgeId: 'hue'}),
  });

  for (let frameIndex = 0; frameIndex < 20; frameIndex += 1) {
    const eventBrightness = frameIndex < 10 ? 100 : 10;
    enqueueCommands(lightIndex => ({
      type: 'event',
      brightness: lightIndex === 0 ? 45 : eventBrightness,
    }));
    await advanceTime(100);
  }

  expect(writes.map(write => write.lightId)).toContain('light-0');
});
