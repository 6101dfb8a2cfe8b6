import {isShallowEqual} from '../../src/utils/equality';
import {applyCommand} from './commands';
import {createFade} from './fade';
import {runAfter} from './timers';

const COLOR_ATTRIBUTES = ['hue', 'saturation', 'colorTemperatureMireds'];
const OFF_READING = {
  on: false,
  brightness: null,
  hue: null,
  saturation: null,
  colorTemperatureMireds: null,
};

/**
 * Returns a light for `createFakeLights`, with its initial `state`. The default
 * is a reachable color bulb that shows warm white at 40%.
 * @param {object} [options.behavior] Overrides of DEFAULT_BEHAVIOR.
 */
export function createLight({state, ...overrides}) {
  const light = {
    name: overrides.id,
    roomName: 'Living room',
    homeName: 'My Home',
    isPrimaryHome: true,
    supportsColor: overrides.supportsBrightness ?? true,
    supportsBrightness: true,
    reachable: true,
    bridgeId: null,
    maxCommandsPerSecond: 10,
    fadeMs: 0,
    canWriteWhileOff: false,
    ...overrides,
  };
  return {
    ...light,
    state: {
      on: true,
      brightness: light.supportsBrightness ? 40 : 100,
      hue: null,
      saturation: null,
      colorTemperatureMireds: light.supportsColor ? 370 : null,
      ...state,
    },
  };
}

/**
 * Simulates one bulb. Its owner sets `light` and `behavior` before any call.
 * @param {object} options.emitter Receives the `state` and `report` events.
 * @param {() => number} options.getJitterMs Varies the visible latency.
 */
export function createFakeBulb(initialState, {emitter, getJitterMs}) {
  const bulb = {errorCode: null, lostWriteCount: 0};
  const fade = createFade(initialState);
  let appliedState = initialState;
  // Differs from `appliedState` after a write that the bulb ignored.
  let claimedState = initialState;
  let reportedState = initialState;
  let visibleAt = 0;
  let lockoutEndsAt = 0;

  function sampleMidFadeState() {
    const {on, brightness, ...color} = fade.sampleState();
    return on
      ? {...color, on, brightness: Math.round(brightness)}
      : fade.getTargetState();
  }

  const toReading = state =>
    state.on || bulb.behavior.reportsAttributesWhileOff
      ? {...state}
      : {...OFF_READING};

  function reportState(state, isNotified = true) {
    runAfter(bulb.behavior.reportDelayMs, () => {
      reportedState = state;
      if (
        isNotified &&
        bulb.behavior.sendsReports &&
        bulb.light.reachable &&
        bulb.errorCode !== 'timeout'
      ) {
        // A platform never reports from inside the call that made the change.
        Promise.resolve().then(() =>
          emitter.emit('report', bulb.light.id, toReading(state)),
        );
      }
    });
  }

  function showState(state) {
    if (isShallowEqual(state, fade.getTargetState())) {
      return;
    }
    const fadeMs = bulb.behavior.fadeMs ?? bulb.light.fadeMs;
    const fromState = fade.sampleState();
    fade.startFade(state, fadeMs);
    emitter.emit('state', bulb.light.id, state, {fromState, fadeMs});
    if (bulb.behavior.reportsMidFade) {
      [fadeMs / 2, fadeMs].forEach(delayMs =>
        runAfter(delayMs, () => reportState(sampleMidFadeState())),
      );
    }
  }

  function claimCommand(command, {isOutside = false} = {}) {
    claimedState = applyCommand(bulb, claimedState, command);
    if (!bulb.behavior.reportsMidFade) {
      reportState(claimedState, isOutside || bulb.behavior.reportsOwnWrites);
    }
  }

  function deliverCommand(command, options) {
    const state = applyCommand(bulb, appliedState, command);
    const latencyMs = bulb.behavior.visibleLatencyMs + getJitterMs();
    appliedState = state;
    // Jitter never reorders the changes of one bulb.
    visibleAt = Math.max(visibleAt, performance.now() + Math.round(latencyMs));
    runAfter(visibleAt - performance.now(), () => showState(state));
    claimCommand(command, options);
  }

  /**
   * Returns the part of a write that the bulb understands as `command`, and
   * the `deliver` function for that command or its attributes.
   */
  function acceptWrite(attributes) {
    const {requiresHueWithSaturation, colorLockoutMs} = bulb.behavior;
    const {hue, saturation, ...otherAttributes} = attributes;
    const isUnpaired = Number.isFinite(hue) !== Number.isFinite(saturation);
    const command =
      requiresHueWithSaturation && isUnpaired ? otherAttributes : attributes;
    if (performance.now() < lockoutEndsAt) {
      return {command, deliver: claimCommand};
    }
    if (COLOR_ATTRIBUTES.some(name => Number.isFinite(command[name]))) {
      lockoutEndsAt = performance.now() + colorLockoutMs;
    }
    return {command, deliver: deliverCommand};
  }

  function getReading() {
    const {reportsMidFade, readsFromCache} = bulb.behavior;
    const state = readsFromCache ? reportedState : claimedState;
    return toReading(reportsMidFade ? sampleMidFadeState() : state);
  }

  return Object.assign(bulb, {
    acceptWrite,
    deliverCommand,
    getReading,
    getState: () => ({...fade.getTargetState()}),
    sampleState: fade.sampleState,
  });
}
