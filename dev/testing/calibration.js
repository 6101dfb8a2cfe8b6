import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, openTab, pressButton, renderApp} from './renderApp';

const PULSE_PERIOD_MS = 1500;

export async function navigateToCalibration() {
  await openTab('Settings');
  await pressButton(/^Calibration/);
}

export async function openCalibration(options) {
  const services = await renderApp(options);
  await navigateToCalibration();
  return services;
}

export const openWithLights = lights =>
  openCalibration({stored: {enabledLights: lights}, fakes: {lights: {lights}}});

/** Presses `startLabel`, then touches down `offsetsMs[i]` after pulse `i + 2`. */
export async function tapWithOffsets(
  offsetsMs,
  startLabel = 'Tap to the flash',
) {
  const startedAt = Date.now();
  fireEvent.press(screen.getByRole('button', {name: startLabel}));
  const pad = screen.getByRole('button', {name: 'Tap to the flash'});
  for (const [index, offsetMs] of offsetsMs.entries()) {
    const pulseAt = startedAt + (index + 2) * PULSE_PERIOD_MS;
    await advanceTime(pulseAt + offsetMs - Date.now());
    fireEvent(pad, 'pressIn');
    await advanceTime(80);
    fireEvent.press(pad);
  }
  await advanceTime(500);
}
