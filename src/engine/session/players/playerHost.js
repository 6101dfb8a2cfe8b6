import {createTimerGroup} from '../../../utils/timers';
import {startBeatPlayer} from './beatPlayer';
import {startIdentifyPlayer} from './identifyPlayer';
import {startLatencyTestPlayer} from './latencyTestPlayer';
import {createPlayerInput} from './playerInput';
import {startPalettePlayer, startTestColorPlayer} from './previewPlayers';
import {startScenePlayer} from './scenePlayer';
import {startSleepFadePlayer} from './sleepFadePlayer';

/**
 * A player produces light commands over time. It schedules only through
 * `timers`, and reads the current `{program, colors, lights,
 * unresponsiveLightIds, audioState, settings}` from `getInput()`. It returns
 * optional methods:
 * - `handleBeat(beat)`.
 * - `handleLevel(level)`: the microphone level, from 0 to 1.
 * - `triggerEvent()`: fires a scene's event now.
 * - `listPauseCommands()`: the commands that end a flash in progress. The next
 *   player receives them as `pauseCommands`.
 */
const PLAYERS = {
  beat: startBeatPlayer,
  scene: startScenePlayer,
  trial: startScenePlayer,
  sleepFade: startSleepFadePlayer,
  palette: startPalettePlayer,
  identify: startIdentifyPlayer,
  testColor: startTestColorPlayer,
  latencyTest: startLatencyTestPlayer,
};

/**
 * Runs at most one player at a time.
 * @param {object} playerContext Passed on to every player; has a `scheduler`.
 */
export function createPlayerHost(playerContext) {
  const {scheduler} = playerContext;
  const timers = createTimerGroup();
  let player = {};
  let playbackKey = null;
  let input = null;

  /**
   * Restarts the player if `key` changed; otherwise only its input changes.
   * @param {?object} playback From `selectPlayback`. Null stops the player.
   */
  function updatePlayback(playback) {
    if (playback) {
      input = createPlayerInput(playback);
    }
    const nextKey = playback?.key ?? null;
    if (nextKey === playbackKey) {
      return;
    }
    playbackKey = nextKey;
    timers.cancelAll();
    scheduler.cancelCommands();
    const pauseCommands = player.listPauseCommands?.() ?? [];
    if (playback) {
      player = PLAYERS[playback.playerName]({
        ...playerContext,
        timers,
        pauseCommands,
        getInput: () => input,
      });
    } else {
      player = {};
      scheduler.enqueueCommands(pauseCommands);
    }
  }

  return {
    updatePlayback,
    listPauseCommands: () => player.listPauseCommands?.() ?? [],
    handleBeat: beat => player.handleBeat?.(beat),
    triggerEvent: () => player.triggerEvent?.(),
    handleLevel: level => player.handleLevel?.(level),
  };
}
