/** What the scene editor opens on. Built-in palettes keep them free. */
export const STARTER_SCENES = [
  {
    name: 'Evening Tide',
    landscape: 'sea',
    paletteId: 'neon',
    motion: 'drift',
    soundscape: 'waves',
  },
  {
    name: 'Pine Glow',
    landscape: 'forest',
    paletteId: 'forest',
    motion: 'drift',
    soundscape: 'wind',
  },
  {
    name: 'Ember Peaks',
    landscape: 'mountains',
    paletteId: 'ember',
    motion: 'flicker',
    soundscape: 'fire',
  },
  {
    name: 'City Lights',
    landscape: 'skyline',
    paletteId: 'cinema',
    motion: 'pulse',
    soundscape: 'city',
  },
];
