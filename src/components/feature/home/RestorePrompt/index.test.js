import {screen} from '@testing-library/react-native';
import {
  createCrashOptions,
  createDimmedOptions,
} from '../../../../../dev/testing/launchOptions';
import {
  advanceTime,
  applyEvent,
  openTab,
  pressButton,
  queryButton,
  relaunchApp,
  renderApp,
} from '../../../../../dev/testing/renderApp';

describe('a snapshot left by a crash', () => {
  const renderAfterCrash = () => renderApp(createCrashOptions(['sofa']));

  test('is not written without a request', async () => {
    const {lights} = await renderAfterCrash();

    await advanceTime(12000);

    expect(lights.getState('sofa').hue).toBe(240);
  });

  test('is reported by the name of its light', async () => {
    await renderAfterCrash();

    expect(screen.getByText("Sofa isn't back to normal")).toBeVisible();
  });

  test('is written on request', async () => {
    const {lights} = await renderAfterCrash();

    await pressButton('Put your lights back');

    expect(lights.getState('sofa')).toMatchObject({brightness: 77, hue: null});
  });

  test('is deleted by Dismiss', async () => {
    const services = await renderAfterCrash();

    await pressButton('Dismiss');
    await relaunchApp(services);

    expect(queryButton('Put your lights back')).toBeNull();
  });

  test('is not reported once its light is removed from the home', async () => {
    const {lights} = await renderAfterCrash();

    await applyEvent(() => lights.setLights(lights.getLights().slice(1)));

    expect(queryButton('Put your lights back')).toBeNull();
  });
});

test('counts the restored lights while another times out', async () => {
  const {lights} = await renderApp(createCrashOptions(['sofa', 'shelf', 'tv']));
  lights.setErrorCode('tv', 'timeout');

  await pressButton('Put your lights back');

  expect(screen.getByText('Putting back… 2 of 3 done')).toBeVisible();
});

test('does not claim to restore a light that returned at its power-on white', async () => {
  const {lights} = await renderApp(createCrashOptions(['sofa']));
  jest.spyOn(lights, 'read').mockResolvedValue({
    on: true,
    brightness: 100,
    hue: null,
    saturation: null,
    colorTemperatureMireds: 250,
  });

  await pressButton('Put your lights back');

  expect(
    screen.getByText('Sofa changed after the show, so we left it alone.'),
  ).toBeOnTheScreen();
});

test('reports a failed restore on another screen', async () => {
  const {lights} = await renderApp();
  await openTab('Scenes');
  await pressButton('Movie Night');
  await pressButton('Start');
  await advanceTime(1000);
  await applyEvent(() => lights.setReachable('sofa', false));

  await pressButton('Stop');

  expect(screen.getByText(/Couldn't put Sofa back/)).toBeOnTheScreen();
});

describe('a light that a sleep timer left dim', () => {
  test('is reported by name', async () => {
    await renderApp(createDimmedOptions(['sofa']));

    expect(screen.getByText('Sofa is still dimmed')).toBeVisible();
  });

  test('is restored to its original brightness with one tap', async () => {
    const {lights} = await renderApp(createDimmedOptions(['sofa']));

    await pressButton('Put your lights back');

    expect(lights.getState('sofa').brightness).toBe(77);
  });

  test('is not offered again after Dismiss', async () => {
    const services = await renderApp(createDimmedOptions(['sofa']));

    await pressButton('Dismiss');
    await relaunchApp(services);

    expect(queryButton('Put your lights back')).toBeNull();
  });
});
