import {PALETTE_NAME_LENGTH} from '../constants/limits';
import {createDuplicateName, hasNameConflict} from './names';

const createRecords = names => names.map(name => ({id: name, name}));

const getDuplicateName = (name, names = []) =>
  createDuplicateName(name, createRecords(names), PALETTE_NAME_LENGTH);

test.each([
  ['Ember', [], 'Ember copy'],
  ['Ember', ['Ember copy'], 'Ember copy 2'],
  ['Ember', ['Ember copy', 'Ember copy 2'], 'Ember copy 3'],
  ['Neon', ['Neon Copy'], 'Neon copy 2'],
])('names a duplicate of %p uniquely among %p', (name, names, expectedName) => {
  expect(getDuplicateName(name, names)).toBe(expectedName);
});

test('truncates a long name to 30 graphemes', () => {
  expect(getDuplicateName('🎉'.repeat(30))).toBe(`${'🎉'.repeat(25)} copy`);
});

test('keeps a flag at the truncation point whole', () => {
  expect(getDuplicateName(`${'a'.repeat(24)}🇬🇧🇫🇷`)).toBe(
    `${'a'.repeat(24)}🇬🇧 copy`,
  );
});

test('truncates further to fit a number', () => {
  const firstName = `${'W'.repeat(25)} copy`;

  expect(getDuplicateName('W'.repeat(30), [firstName])).toBe(
    `${'W'.repeat(23)} copy 2`,
  );
});

test('leaves no double space after truncating', () => {
  expect(getDuplicateName(`${'a'.repeat(24)} night`)).toBe(
    `${'a'.repeat(24)} copy`,
  );
});

test.each([
  ['another case', 'CAFÉ', true],
  ['a combining accent', 'Cafe\u0301', true],
  ['a zero-width joiner', 'Ca\u200Dfé', true],
  ['no accent', 'Cafe', false],
])(
  'compares "Café" with a stored name with %s',
  (_title, storedName, expected) => {
    const records = createRecords([storedName]);

    expect(hasNameConflict({id: 'new', name: 'Café'}, records)).toBe(expected);
  },
);

test('ignores the stored record with the same id', () => {
  const records = createRecords(['Café']);

  expect(hasNameConflict(records[0], records)).toBe(false);
});
