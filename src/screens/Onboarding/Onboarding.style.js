export const LIGHT_POSITIONS = [
  {x: 16, y: 48, size: 62},
  {x: 57, y: 66, size: 76},
  {x: 85, y: 41, size: 58},
  {x: 38, y: 29, size: 40},
];
