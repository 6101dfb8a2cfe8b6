import {screen} from '@testing-library/react-native';
import LICENSES from '../../../assets/licenses.json';
import {
  openFromSettings,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {dependencies} from '../../../package.json';

test('renders each paragraph of a license as its own text', async () => {
  const [{name, text}] = LICENSES;
  await renderApp();
  await openFromSettings('About');
  await pressButton('Open-source licences');

  await pressButton(name);

  for (const paragraph of text.split('\n\n')) {
    expect(screen.getByText(paragraph)).toBeOnTheScreen();
  }
});

test('has a license for every dependency', () => {
  const licensedNames = LICENSES.map(license => license.name);

  expect(licensedNames).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

test.each([
  ['a copyright line', /copyright/i],
  ['its warranty terms', /warrant/i],
])('gives every license %s', (_description, pattern) => {
  const incompleteLicenses = LICENSES.filter(({text}) => !pattern.test(text));

  expect(incompleteLicenses.map(({name}) => name)).toEqual([]);
});
