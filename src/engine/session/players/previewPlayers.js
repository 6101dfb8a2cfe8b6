import {createCommand} from '../../lights/scheduling/commands';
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

/** Shows the preview's `color` steadily, through each light's calibration. */
export function startTestColorPlayer({scheduler, timers, getInput}) {
  timers.scheduleInterval(FRAME_INTERVAL_MS, () => {
    const {lights, program} = getInput();
    scheduler.enqueueCommands(
      lights.map(light => createCommand(light, program.color)),
    );
  });
  return {};
}
