import {withFade} from './animation';

function sampleFade(elapsedMs) {
  const animation = withFade(1, 100);
  animation.onStart(animation, 0.2, 1000, null);
  animation.onFrame(animation, 1000 + elapsedMs);
  return animation.current;
}

test('eases out', () => {
  expect(sampleFade(50)).toBeCloseTo(0.8);
});

test('holds the start value in a frame that precedes the start', () => {
  expect(sampleFade(-80)).toBe(0.2);
});
