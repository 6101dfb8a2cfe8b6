export const DEFAULT_BEAT_PALETTE_ID = 'ember';
export const SHUFFLE_PALETTE_ID = 'shuffle';

export const BRAND_PALETTE_COLORS = [
  '#FF6F02',
  '#FF3D6E',
  '#B03DFF',
  '#FFC145',
];

// Stored settings refer to these ids, so an id must never change.
export const BUILT_IN_PALETTES = [
  {
    id: 'ember',
    name: 'Ember',
    colors: BRAND_PALETTE_COLORS,
  },
  {id: 'neon', name: 'Neon', colors: ['#FF2E93', '#8A2BFF', '#3DE8FF']},
  {
    id: 'dusk',
    name: 'Dusk',
    colors: ['#0E5185', '#2EC4D6', '#A9508F', '#FFB070'],
  },
  {id: 'forest', name: 'Forest', colors: ['#0B5D3B', '#4CD97B', '#E4F58A']},
  {
    id: 'thunder',
    name: 'Thunder',
    colors: ['#1B1F6B', '#4A55D6', '#AFC0FF', '#FFFFFF'],
  },
  {id: 'flame', name: 'Flame', colors: ['#FF3D0C', '#FF7A1A', '#FFB43D']},
  {id: 'phantom', name: 'Phantom', colors: ['#4A1C78', '#8A2BFF', '#63FF8E']},
  {id: 'cinema', name: 'Cinema', colors: ['#1A2A80', '#3C5BE0', '#FFA94D']},
  {
    id: 'carnival',
    name: 'Carnival',
    colors: ['#FF4F9A', '#FFC145', '#43D9FF', '#9DFF7A'],
  },
  {id: 'drizzle', name: 'Drizzle', colors: ['#14476B', '#3A86C8', '#9AD0F5']},
  {id: 'polar', name: 'Polar', colors: ['#3CFFB0', '#2EC4D6', '#B05CFF']},
  {id: 'amber', name: 'Amber', colors: ['#FF8A1F', '#FFB43D']},
  {id: 'holly', name: 'Holly', colors: ['#FF1F1F', '#12D94A', '#FFB81F']},
  {id: 'honey', name: 'Honey', colors: ['#FF730F', '#FF9A24']},
  {
    id: 'pumpkin',
    name: 'Pumpkin',
    colors: ['#FF6A00', '#FFA41B', '#8A2BFF', '#7CFF3D'],
  },
].map(palette => ({...palette, builtIn: true}));

export const getBuiltInPalette = paletteId =>
  BUILT_IN_PALETTES.find(({id}) => id === paletteId);

/** The color lists that Shuffle cycles through, alternating warm and cool. */
export const SHUFFLED_PALETTES = [
  'carnival',
  'neon',
  'flame',
  'polar',
  'ember',
].map(id => getBuiltInPalette(id).colors);

/** Beat Sync's palette while it shuffles. */
export const SHUFFLE_PALETTE = {
  id: SHUFFLE_PALETTE_ID,
  name: 'Shuffle',
  colors: SHUFFLED_PALETTES[0],
};

/** The name of a saved scene's own palette. */
export const ORIGINAL_PALETTE_NAME = 'Original';
