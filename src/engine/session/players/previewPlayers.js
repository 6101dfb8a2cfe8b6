import {createCommand} from '../../lights/commands';
import {FRAME_INTERVAL_MS} from './timing';

/** Shows the palette's colors, steadily, spread across the lights. */
export function startPalettePlayer({scheduler, timers, getInput}) {
  timers.scheduleInterval(FRAME_INTERVAL_MS, () => {
    const {lights, colors} = getInput();
    scheduler.enqueueCommands(
      lights.map((light, index) =>
        createCommand(light, colors[index % colors.length]),
      ),
    );
  });
  return {};
}

/** Shows one light at its `brightnessCap`. */
export function startBrightnessCapPlayer({scheduler, timers, getInput}) {
  timers.scheduleInterval(FRAME_INTERVAL_MS, () => {
    const [{id: lightId, brightnessCap}] = getInput().lights;
    scheduler.enqueueCommands([
      {lightId, type: 'ambient', brightness: brightnessCap},
    ]);
  });
  return {};
}
