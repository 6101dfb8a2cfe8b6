// Patterns are in sixteenth notes from the downbeat, and repeat.

const FOUR_ON_THE_FLOOR = ['x...', 'x...', 'x...x...x...x.x.'];
const BACKBEATS = ['....x...', '....x...', '....x.......x.......x.......x..x'];
const BREAKBEATS = [...BACKBEATS, '....x..x.x..x...', '....x..x....x..x'];
const BROKEN_KICKS = [
  'x.....x...x.....',
  'x.x.......x..x..',
  'x......xx.x.....',
  'x..x..x.........',
  'x.........x.....',
  'x.x.......x.....',
  'x.....x.x.......x.....x...x.....',
];
const ROCK_KICKS = [
  'x.......',
  'x.......x.x.....',
  'x.....x.x.......',
  'x..x....x.......',
];

export const STYLES = [
  // House and techno.
  {tempoBpm: [112, 136], kicks: FOUR_ON_THE_FLOOR, snares: BACKBEATS},
  // Trance and hardstyle.
  {tempoBpm: [126, 155], kicks: FOUR_ON_THE_FLOOR, snares: BACKBEATS},
  // Hardcore.
  {tempoBpm: [145, 205], kicks: FOUR_ON_THE_FLOOR, snares: BACKBEATS},
  // Downtempo, slow disco and reggaeton.
  {
    tempoBpm: [76, 118],
    kicks: FOUR_ON_THE_FLOOR,
    snares: [...BACKBEATS, '...x..x.'],
  },
  // Breakbeat and electro.
  {tempoBpm: [95, 145], kicks: BROKEN_KICKS, snares: BREAKBEATS},
  // Drum and bass.
  {tempoBpm: [155, 180], kicks: BROKEN_KICKS, snares: BREAKBEATS},
  // Rock and synth-pop.
  {tempoBpm: [95, 170], kicks: ROCK_KICKS, snares: BACKBEATS},
  // Hip hop and ballads.
  {
    tempoBpm: [66, 100],
    kicks: [...ROCK_KICKS, ...BROKEN_KICKS],
    snares: BACKBEATS,
  },
  // Dubstep, with its snare on the third beat, and polka, on every off-beat.
  {
    tempoBpm: [100, 150],
    kicks: ['x...', 'x.......', 'x..xx...'],
    snares: ['........x.......', '..x.', '..x.'],
  },
];

export const HAT_PATTERNS = [
  '..x.',
  '..x.',
  'x.x.',
  'x.x.',
  'x...',
  'xxxx',
  'x.xx',
  '..xx',
];

export const NOTE_PATTERNS = [
  '..x.',
  '..x.',
  '..x.',
  '..xx',
  '.xxx',
  'x...',
  'x.x.',
  'x.x.',
  'x.xx',
  'xxxx',
  'xxxx',
  'x..x..x.',
  'x..x..x...x.....',
  'x..x..x..x..x.x.',
  '..x...x...x..x.x',
  'x.....x...x.....',
  'x.....x.....x...',
];

// How likely a note is to start on each sixteenth of the bar.
const ONSET_PROBABILITIES = [
  0.9, 0.03, 0.3, 0.15, 0.5, 0.04, 0.5, 0.08, 0.65, 0.05, 0.4, 0.1, 0.6, 0.04,
  0.45, 0.08,
];

/** Returns a random pattern of one, two or four bars, from sparse to busy. */
export function drawPattern(sampler) {
  const sparseness = sampler.drawLogUniform(0.5, 2);
  const drawBar = () =>
    ONSET_PROBABILITIES.map(probability =>
      sampler.drawBoolean(probability ** sparseness) ? 'x' : '.',
    ).join('');
  return Array.from({length: sampler.drawItem([1, 2, 4])}, drawBar).join('');
}
