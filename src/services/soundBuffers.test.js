import {getLoopKey} from '../constants/soundscapes';
import {createBufferLoader} from './soundBuffers';

function createTestLoader() {
  const loadAudioBuffer = jest.fn(async soundKey => ({soundKey}));
  return {loadAudioBuffer, loadBuffers: createBufferLoader(loadAudioBuffer)};
}

test('decodes each sound once across audio contexts', async () => {
  const {loadAudioBuffer, loadBuffers} = createTestLoader();
  await loadBuffers('storm', {});

  const buffers = await loadBuffers('storm', {});

  expect(loadAudioBuffer.mock.calls.map(([soundKey]) => soundKey)).toEqual([
    ...buffers.keys(),
  ]);
});

test('decodes a sound again after a failure', async () => {
  const {loadAudioBuffer, loadBuffers} = createTestLoader();
  const soundKey = getLoopKey('storm');
  loadAudioBuffer.mockRejectedValueOnce(new Error('Decoding failed'));
  await Promise.allSettled([loadBuffers('storm', {})]);

  const buffers = await loadBuffers('storm', {});

  expect(buffers.get(soundKey)).toEqual({soundKey});
});
