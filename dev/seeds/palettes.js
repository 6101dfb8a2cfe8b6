export const createUserPalette = overrides => ({
  id: 'palette-1',
  name: 'Friday Night',
  colors: ['#FF6F02', '#FF3D6E', '#B03DFF', '#FFC145'],
  builtIn: false,
  createdAt: Date.UTC(2026, 0, 2),
  ...overrides,
});
