import {isShallowEqual} from '../../src/utils/equality';
import {runAfterDelay} from '../timers';
import {applyAttributes} from './attributes';
import {createFade} from './fade';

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
  let acknowledgedState = initialState;
  let reportedState = initialState;
  let visibleAt = 0;
  let lockoutEndsAt = 0;

  function sampleMidFadeState() {
    const {on, brightness, ...color} = fade.sampleState();
    return on
      ? {...color, on, brightness: Math.round(brightness)}
      : fade.getTargetState();
  }

  const createReading = state =>
    state.on || bulb.behavior.reportsAttributesWhileOff
      ? {...state}
      : {...OFF_READING};

  function reportState(state, isNotified = true) {
    runAfterDelay(bulb.behavior.reportDelayMs, () => {
      reportedState = state;
      if (
        isNotified &&
        bulb.behavior.sendsReports &&
        bulb.light.reachable &&
        bulb.errorCode !== 'timeout'
      ) {
        // A platform never reports from inside the call that made the change.
        Promise.resolve().then(() =>
          emitter.emit('report', bulb.light.id, createReading(state)),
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
        runAfterDelay(delayMs, () => reportState(sampleMidFadeState())),
      );
    }
  }

  function acknowledgeAttributes(attributes, {isOutside = false} = {}) {
    acknowledgedState = applyAttributes(bulb, acknowledgedState, attributes);
    if (!bulb.behavior.reportsMidFade) {
      reportState(
        acknowledgedState,
        isOutside || bulb.behavior.reportsOwnWrites,
      );
    }
  }

  function deliverAttributes(attributes, options) {
    const state = applyAttributes(bulb, appliedState, attributes);
    const latencyMs = bulb.behavior.visibleLatencyMs + getJitterMs();
    appliedState = state;
    // Jitter never reorders the changes of one bulb.
    visibleAt = Math.max(visibleAt, performance.now() + Math.round(latencyMs));
    runAfterDelay(visibleAt - performance.now(), () => showState(state));
    acknowledgeAttributes(attributes, options);
  }

  /**
   * Returns the `acceptedAttributes` of a write, and the `deliver` function that
   * applies some or all of them.
   */
  function acceptWrite(attributes) {
    const {requiresHueWithSaturation, colorLockoutMs} = bulb.behavior;
    const {hue, saturation, ...otherAttributes} = attributes;
    const isUnpaired = Number.isFinite(hue) !== Number.isFinite(saturation);
    const acceptedAttributes =
      requiresHueWithSaturation && isUnpaired ? otherAttributes : attributes;
    if (performance.now() < lockoutEndsAt) {
      return {acceptedAttributes, deliver: acknowledgeAttributes};
    }
    if (
      COLOR_ATTRIBUTES.some(name => Number.isFinite(acceptedAttributes[name]))
    ) {
      lockoutEndsAt = performance.now() + colorLockoutMs;
    }
    return {acceptedAttributes, deliver: deliverAttributes};
  }

  function getReading() {
    const {reportsMidFade, readsFromCache} = bulb.behavior;
    const state = readsFromCache ? reportedState : acknowledgedState;
    return createReading(reportsMidFade ? sampleMidFadeState() : state);
  }

  return Object.assign(bulb, {
    acceptWrite,
    deliverAttributes,
    getReading,
    getState: () => ({...fade.getTargetState()}),
    sampleState: fade.sampleState,
  });
}
