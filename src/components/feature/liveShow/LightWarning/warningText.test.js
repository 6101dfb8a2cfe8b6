import {getWarningText} from './warningText';

test.each([
  [['TV'], 5, '1 light not responding', "TV rejoins when it's back."],
  [
    ['TV', 'Sofa'],
    5,
    '2 lights not responding',
    "TV and Sofa rejoin when they're back.",
  ],
  [
    ['TV', 'Sofa', 'Desk'],
    5,
    '3 lights not responding',
    "TV and 2 others rejoin when they're back.",
  ],
  [
    ['TV', 'Sofa', 'Desk'],
    3,
    'All 3 lights not responding',
    'Check the power and your Wi-Fi.',
  ],
  [['TV'], 1, '1 light not responding', 'Check the power and your Wi-Fi.'],
  [[], 0, 'No lights selected', 'Choose some to join the show.'],
])('describes %j of %i lights', (names, lightCount, title, description) => {
  expect(getWarningText(names, lightCount)).toEqual({title, description});
});

test('returns null when every light responds', () => {
  expect(getWarningText([], 5)).toBeNull();
});
