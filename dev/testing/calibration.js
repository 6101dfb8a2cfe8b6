import {fireEvent} from '@testing-library/react-native';
import {createHomeOptions} from './launchOptions';
import {advanceTime, getButton, openFromSettings, renderApp} from './renderApp';

const PULSE_PERIOD_MS = 1500;

export const navigateToCalibration = () => openFromSettings(/^Calibration/);

export async function openCalibration(options) {
  const services = await renderApp(options);
  await navigateToCalibration();
  return services;
}

export const openWithLights = lights =>
  openCalibration(createHomeOptions(lights));

/** Presses `startLabel`, then touches down `offsetsMs[i]` after pulse `i + 2`. */
export async function tapWithOffsets(
  offsetsMs,
  startLabel = 'Tap to the flash',
) {
  const startedAt = Date.now();
  fireEvent.press(getButton(startLabel));
  const pad = getButton('Tap to the flash');
  for (const [index, offsetMs] of offsetsMs.entries()) {
    const pulseAt = startedAt + (index + 2) * PULSE_PERIOD_MS;
    await advanceTime(pulseAt + offsetMs - Date.now());
    fireEvent(pad, 'pressIn');
    await advanceTime(80);
    fireEvent.press(pad);
  }
  await advanceTime(500);
}
