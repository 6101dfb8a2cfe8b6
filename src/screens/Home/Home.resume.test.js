import {screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {navigateToCalibration} from '../../../dev/testing/calibration';
import {leaveAndReturn, openStartLink} from '../../../dev/testing/deviceEvents';
import {
  renderLiveShow,
  renderMinimizedCampfire,
} from '../../../dev/testing/liveShow';
import {
  openTab,
  pressButton,
  queryButton,
  renderApp,
} from '../../../dev/testing/renderApp';
import {renderCampfire} from '../../../dev/testing/sleepTimer';

describe('the main card', () => {
  test('restarts the mode with one tap', async () => {
    const services = await renderLiveShow('beat-sync');
    await leaveAndReturn(services);

    await pressButton('Resume Beat Sync');

    expect(services.microphone.isCapturing()).toBe(true);
  });

  test('appears for a session started from another tab', async () => {
    const services = await renderApp();
    await openTab('Scenes');
    await pressButton('Campfire');
    await pressButton('Start');

    await leaveAndReturn(services);

    expect(screen.getByText('Pick up where you left off')).toBeVisible();
  });

  test('is scrolled into view', async () => {
    const services = await renderMinimizedCampfire();
    ScrollView.prototype.scrollTo.mockClear();

    await leaveAndReturn(services);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
      y: 0,
      animated: false,
    });
  });

  test('keeps Beat Sync available', async () => {
    const services = await renderCampfire();
    await leaveAndReturn(services);

    await pressButton('Beat Sync');

    expect(services.microphone.isCapturing()).toBe(true);
  });

  test('can be dismissed', async () => {
    await leaveAndReturn(await renderCampfire());

    await pressButton('Not now');

    expect(screen.getByText('Ready when the music is')).toBeVisible();
  });
});

describe('the bar', () => {
  const openUnlock = ({deepLinks}) => openStartLink(deepLinks, 'storm');

  test.each([
    ['Scenes', () => openTab('Scenes')],
    ['Calibration', navigateToCalibration],
    ['Unlock', openUnlock],
  ])('restarts the mode from %s', async (_screenName, openScreen) => {
    const services = await renderMinimizedCampfire();
    await openScreen(services);
    await leaveAndReturn(services);

    await pressButton('Resume Campfire');

    expect(services.soundscape.getLoopKey()).toBe('fire');
  });

  test('can be dismissed', async () => {
    const services = await renderMinimizedCampfire();
    await openTab('Scenes');
    await leaveAndReturn(services);

    await pressButton('Not now');

    expect(queryButton('Resume Campfire')).toBeNull();
  });
});
