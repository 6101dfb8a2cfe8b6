// Patterns are in sixteenth notes from the downbeat, and repeat.

const FOUR_ON_THE_FLOOR = ['x...'];
const BACKBEATS = ['....x...', '....x...', '....x.......x.......x.......x..x'];

const DANCE_STYLES = [
  // House and techno.
  {tempoBpm: [112, 136], kicks: FOUR_ON_THE_FLOOR, snares: BACKBEATS},
  // Trance and hardstyle.
  {tempoBpm: [128, 155], kicks: FOUR_ON_THE_FLOOR, snares: BACKBEATS},
  // Hardcore.
  {tempoBpm: [150, 184], kicks: FOUR_ON_THE_FLOOR, snares: BACKBEATS},
  // Slow disco and reggaeton.
  {
    tempoBpm: [88, 115],
    kicks: FOUR_ON_THE_FLOOR,
    snares: ['....x...', '...x..x.'],
  },
  // Breakbeat and electro.
  {
    tempoBpm: [95, 145],
    kicks: [
      'x.....x...x.....',
      'x.x.......x..x..',
      'x......xx.x.....',
      'x..x..x.........',
    ],
    snares: [...BACKBEATS, '....x..x.x..x...'],
  },
  // Drum and bass.
  {
    tempoBpm: [158, 180],
    kicks: ['x.........x.....', 'x.x.......x.....', 'x.....x...x.....'],
    snares: [...BACKBEATS, '....x..x.x..x...'],
  },
];

// Without these, a slow song's off-beat hi-hats are taken for beats.
const SLOW_STYLES = [
  // Downtempo house.
  {tempoBpm: [72, 100], kicks: FOUR_ON_THE_FLOOR, snares: BACKBEATS},
  // Hip hop and ballads.
  {
    tempoBpm: [64, 98],
    kicks: ['x.......x.x.....', 'x.....x...x.....', 'x..x....x.......'],
    snares: BACKBEATS,
  },
];

export const STYLES_BY_KIND = {synthesized: DANCE_STYLES, slow: SLOW_STYLES};

export const HAT_PATTERNS = ['..x.', '..x.', 'x.x.', 'xxxx', 'x.xx', '..xx'];

export const NOTE_PATTERNS = [
  '..x.',
  '..x.',
  '..xx',
  '.xxx',
  'x.x.',
  'x.xx',
  'xxxx',
  'x..x..x.',
  'x..x..x...x.....',
  'x..x..x..x..x.x.',
  '..x...x...x..x.x',
  'x.....x...x.....',
];
