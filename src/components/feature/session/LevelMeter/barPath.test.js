import {createBarPath} from './barPath';

test('draws silence as bars of the minimum length', () => {
  expect(createBarPath([0, 0], 20)).toBe('M2.0 16.5v1.0M18.0 16.5v1.0');
});

test('draws the peak in proportion to its level', () => {
  expect(createBarPath([0, 0.5], 20)).toMatch(/v15\.0$/);
});

test('drops the oldest levels that do not fit', () => {
  expect(createBarPath([1, 0, 0.5], 20)).toBe(createBarPath([0, 0.5], 20));
});
