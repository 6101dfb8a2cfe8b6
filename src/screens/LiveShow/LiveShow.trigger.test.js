import {recordRises} from '../../../dev/testing/engine/testEngine';
import {renderLiveShow} from '../../../dev/testing/liveShow';
import {
  advanceTime,
  applyEvent,
  getButton,
  pressButton,
} from '../../../dev/testing/renderApp';

// The first timed event has played its sounds, and the second has not begun.
const BETWEEN_EVENTS_MS = 2300;

async function renderBetweenEvents(presetKey) {
  const services = await renderLiveShow(presetKey, {
    stored: {isUnlocked: true},
  });
  await advanceTime(BETWEEN_EVENTS_MS);
  return services;
}

test.each([
  ['Strike', 'storm', 'near_thunder_1'],
  ['Scare', 'haunted-house', 'creak_1'],
  ['Launch', 'fireworks', 'whistle_1'],
])('%s plays the event sound of %s', async (label, presetKey, soundKey) => {
  const {soundscape} = await renderBetweenEvents(presetKey);
  const soundCount = soundscape.getOneShots().length;

  await pressButton(label);
  await advanceTime(500);

  expect(soundscape.getOneShots()[soundCount]).toMatchObject({soundKey});
});

test('Strike flashes a light', async () => {
  const {lights} = await renderBetweenEvents('storm');
  const rises = recordRises(lights, 60);

  await pressButton('Strike');
  await advanceTime(500);

  expect(rises).not.toEqual([]);
});

test('disables Strike during a call', async () => {
  const {audioSession} = await renderBetweenEvents('storm');

  await applyEvent(() => audioSession.setInterrupted(true));

  expect(getButton('Strike')).toBeDisabled();
});
