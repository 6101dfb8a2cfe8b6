import {groupValues} from '../../../utils/maps';
import {getExtraDelayMs} from '../../lights/scheduling/pulseTiming';
import {getMaxExtraDelayMs} from './sceneLights';

/**
 * Groups the lights by the `delayMs` for which a frame's commands wait, so that
 * all lights change together with the slowest. A queue is among the `queueIds`
 * of its fastest light's group.
 * @returns {{delayMs: number, lightIds: Set<string>, queueIds: string[]}[]}
 */
function listDelayGroups(input) {
  const maxExtraDelayMs = getMaxExtraDelayMs(input);
  const sortedLights = [...input.lights].sort(
    (first, second) => getExtraDelayMs(first) - getExtraDelayMs(second),
  );
  const fastestLights = new Set(
    groupValues(sortedLights, light => light.queueId).map(([light]) => light),
  );
  return groupValues(sortedLights, getExtraDelayMs).map(lights => ({
    delayMs: maxExtraDelayMs - getExtraDelayMs(lights[0]),
    lightIds: new Set(lights.map(light => light.id)),
    queueIds: lights
      .filter(light => fastestLights.has(light))
      .map(light => light.queueId),
  }));
}

/** Sends a scene's frames, allowing for each light's `extraDelayMs`. */
export function createSceneSender({scheduler, timers, getInput}) {
  const isRise = ({lightId, brightness}) =>
    brightness > scheduler.getSentState(lightId)?.brightness;

  // Each reversal of the lights' mean counts toward the flash limit, so rises are
  // sent together, and a group continues in the direction of the previous one.
  function sortCommands(commands, groupIndex) {
    const rises = commands.filter(isRise);
    const falls = commands.filter(command => !isRise(command));
    return groupIndex % 2 === 0 ? [...rises, ...falls] : [...falls, ...rises];
  }

  /** @param {?Reservation} reservation Is delayed like the commands. */
  function sendCommands(commands, reservation) {
    listDelayGroups(getInput()).forEach((group, groupIndex) => {
      const {delayMs, lightIds, queueIds} = group;
      const groupCommands = commands.filter(({lightId}) =>
        lightIds.has(lightId),
      );
      const groupReservation = reservation && {
        ...reservation,
        timeMs: reservation.timeMs + delayMs,
      };
      timers.scheduleTimeout(delayMs, () => {
        scheduler.setReservation(groupReservation, queueIds);
        scheduler.enqueueCommands(sortCommands(groupCommands, groupIndex));
      });
    });
  }

  return {sendCommands};
}
