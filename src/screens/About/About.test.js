import {screen} from '@testing-library/react-native';
import LICENSES from '../../../assets/licenses.json';
import {openTab, pressButton, renderApp} from '../../../dev/testing/renderApp';
import {dependencies, version} from '../../../package.json';

async function openAbout() {
  await renderApp();
  await openTab('Settings');
  await pressButton('About');
}

test('shows the version', async () => {
  await openAbout();

  expect(screen.getByText(`Version ${version}`, {exact: false})).toBeVisible();
});

test("shows a license's text", async () => {
  await openAbout();
  await pressButton('Open-source licences');

  await pressButton(LICENSES[0].name);

  expect(screen.getByText(LICENSES[0].text)).toBeOnTheScreen();
});

test('has a license for every dependency', () => {
  const licensedNames = LICENSES.map(license => license.name);

  expect(licensedNames).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
