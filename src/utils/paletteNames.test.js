import {createDuplicateName} from './paletteNames';

test.each([
  ['Ember', [], 'Ember copy'],
  ['Ember', ['Ember copy'], 'Ember copy 2'],
  ['Ember', ['Ember copy', 'Ember copy 2'], 'Ember copy 3'],
])('names a duplicate of %p uniquely among %p', (name, names, expectedName) => {
  expect(createDuplicateName(name, names)).toBe(expectedName);
});

test('truncates a long name to 30 code points', () => {
  expect(createDuplicateName('🎉'.repeat(30), [])).toBe(
    `${'🎉'.repeat(25)} copy`,
  );
});

test('truncates further to fit a number', () => {
  const firstName = `${'W'.repeat(25)} copy`;

  expect(createDuplicateName('W'.repeat(30), [firstName])).toBe(
    `${'W'.repeat(23)} copy 2`,
  );
});

test('leaves no double space after truncating', () => {
  expect(createDuplicateName(`${'a'.repeat(24)} night`, [])).toBe(
    `${'a'.repeat(24)} copy`,
  );
});
