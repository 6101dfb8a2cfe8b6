import alea from 'alea';
import {appendTap, estimateLatencyMs} from './latencyEstimate';

describe('appendTap', () => {
  const pulse = {sentAt: 5000, periodMs: 1000};

  test.each([
    [5180, 180],
    [5700, 700],
    [5800, 800],
    [5960, -40],
    [4970, -30],
  ])(
    'gives a tap at %p ms an offset of %p ms',
    (tappedAt, expectedOffsetMs) => {
      expect(appendTap([], tappedAt, pulse)[0].offsetMs).toBe(expectedOffsetMs);
    },
  );

  test('ignores a second tap for one pulse', () => {
    const taps = appendTap([], 5180, pulse);

    expect(appendTap(taps, 5300, pulse)).toBe(taps);
  });

  test('ignores a tap for a pulse that was anticipated', () => {
    const taps = appendTap([], 5960, pulse);

    expect(appendTap(taps, 6100, {...pulse, sentAt: 6004})).toBe(taps);
  });
});

describe('estimateLatencyMs', () => {
  test.each([
    ['the median', [150, 160, 170, 178, 183, 190, 200, 240], 181],
    [
      'the median despite two outliers',
      [480, 420, 90, 100, 100, 100, 110, 95],
      100,
    ],
    ['a negative median', [-60, -40, -30, -20, -20, 0, 10, 30], -20],
    ['a median above 500', [560, 580, 590, 600, 600, 610, 620, 640], 600],
    ['null for three outliers', [480, 420, 450, 100, 100, 100, 110, 95], null],
    ['null for two clusters', [0, 0, 0, 0, 400, 400, 400, 400], null],
  ])('returns %s', (_title, offsetsMs, expectedLatencyMs) => {
    expect(estimateLatencyMs(offsetsMs)).toBe(expectedLatencyMs);
  });

  test('rejects at least 98% of uniformly random tap sequences', () => {
    const getRandom = alea(1);

    const estimates = Array.from({length: 2000}, () =>
      estimateLatencyMs(
        Array.from({length: 8}, () => getRandom() * 1000 - 250),
      ),
    );

    const rejectedCount = estimates.filter(value => value === null).length;
    expect(rejectedCount / estimates.length).toBeGreaterThanOrEqual(0.98);
  });
});
