import {groupValues} from '../../../utils/maps';
import {
  getBaseBrightness,
  getColorOnlyBrightness,
  getStepBrightness,
} from '../../effects/beatLevels';
import {createCommand} from '../../lights/scheduling/commands';
import {hasAttributeSlots} from '../../lights/scheduling/queueSlots';
import {createStepPlanner} from './stepPlanner';

/** Sends the commands of each Step, and ends its pulses, on exact timers. */
export function createPulseRenderer({scheduler, timers, getInput}) {
  const planner = createStepPlanner({scheduler, getInput});
  // The StepChange that each light was last sent, by light id.
  const sentChanges = new Map();

  // Reads the input again, since a setting can change after a step is planned.
  function createCommands(changes) {
    const {lights, colors, program, settings} = getInput();
    const baseBrightness =
      program.pattern === 'colorOnly'
        ? getColorOnlyBrightness(colors)
        : getBaseBrightness(colors, settings.sensitivity);
    const lightsById = new Map(lights.map(light => [light.id, light]));
    return changes.map(({light, color, colorBrightness, depth, type}) => {
      const brightness = getStepBrightness(
        baseBrightness,
        colorBrightness,
        depth,
      );
      return createCommand(
        lightsById.get(light.id) ?? light,
        {...color, brightness},
        type,
      );
    });
  }

  const isRaised = change =>
    change.depth > 0 && sentChanges.get(change.light.id) === change;

  const createEndCommands = changes =>
    createCommands(
      changes
        .filter(isRaised)
        .map(change => ({...change, type: 'pulseEnd', depth: 0})),
    );

  function sendChanges(changes) {
    const slotChange = changes.find(({light}) => hasAttributeSlots(light));
    if (slotChange) {
      scheduler.setReservation({
        timeMs: slotChange.sendAt + slotChange.periodMs,
      });
    }
    changes.forEach(change => sentChanges.set(change.light.id, change));
    scheduler.enqueueCommands(createCommands(changes));

    const pulses = changes.filter(change => change.pulseMs !== null);
    for (const group of groupValues(pulses, pulse => pulse.pulseMs)) {
      timers.scheduleTimeout(group[0].pulseMs, () =>
        scheduler.enqueueCommands(createEndCommands(group)),
      );
    }
  }

  /** @param {Step} step */
  function renderStep(step) {
    const changes = planner.planStep(step);
    for (const group of groupValues(changes, change => change.sendAt)) {
      const delayMs = Math.round(group[0].sendAt - performance.now());
      timers.scheduleTimeout(delayMs, () => sendChanges(group));
    }
  }

  function clearSteps() {
    planner.clearStates();
    sentChanges.clear();
  }

  return {
    renderStep,
    clearSteps,
    listMinStepBeatCounts: planner.listMinStepBeatCounts,
    listEndCommands: () => createEndCommands([...sentChanges.values()]),
  };
}
