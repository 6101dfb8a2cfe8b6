/** The options of a simulated bulb. `lights.list()` exposes none of them. */
export const DEFAULT_BEHAVIOR = {
  // Time until `read` or `write` resolves.
  ackLatencyMs: 0,
  // Time until a change begins to be visible.
  visibleLatencyMs: 0,
  // The real fade, where it differs from the `fadeMs` that the light lists.
  fadeMs: null,
  // Reads and reports give the visible level, not the target of the fade.
  reportsMidFade: false,
  // After a color write, later writes are reported as applied, but ignored.
  colorLockoutMs: 0,
  // A lower brightness powers the bulb off.
  minOnBrightness: 1,
  reportsAttributesWhileOff: true,
  // A write with only one of hue and saturation changes neither.
  requiresHueWithSaturation: false,
  // The step to which each named attribute is rounded.
  quantizationSteps: {},
  // Age of the state in reports, and in reads if `readsFromCache`.
  reportDelayMs: 0,
  readsFromCache: true,
  sendsReports: true,
  // HomeKit reports only the changes that others make.
  reportsOwnWrites: true,
  // What an attribute does to a bulb that is off: 'ignored', 'stored' or
  // 'powersOn'. A light that lists `canWriteWhileOff` always stores it.
  writeWhileOff: 'ignored',
};

/** The `createLight` overrides for each kind of bulb that real homes have. */
export const BULB_KINDS = {
  instant: {},
  fading: {fadeMs: 400},
  bridged: {fadeMs: 400, bridgeId: 'hue'},
  midFadeReporting: {fadeMs: 400, behavior: {reportsMidFade: true}},
  slowFading: {fadeMs: 400, behavior: {fadeMs: 1500, reportsMidFade: true}},
  colorLockout: {behavior: {colorLockoutMs: 400}},
  offWhenDim: {behavior: {minOnBrightness: 12}},
  noAttributesWhileOff: {behavior: {reportsAttributesWhileOff: false}},
  pairedColor: {behavior: {requiresHueWithSaturation: true}},
  quantizing: {
    behavior: {
      quantizationSteps: {
        brightness: 10,
        hue: 15,
        saturation: 10,
        colorTemperatureMireds: 10,
      },
    },
  },
  cached: {behavior: {reportDelayMs: 3000}},
  lateReporting: {behavior: {reportDelayMs: 3000, readsFromCache: false}},
  nonReporting: {behavior: {sendsReports: false}},
  poweredOnByWrites: {behavior: {writeWhileOff: 'powersOn'}},
  homeKit: {fadeMs: 400, behavior: {reportsOwnWrites: false}},
  matter: {fadeMs: 100, maxCommandsPerSecond: 4, canWriteWhileOff: true},
  cloud: {
    fadeMs: 400,
    maxCommandsPerSecond: 1,
    behavior: {
      ackLatencyMs: 450,
      visibleLatencyMs: 400,
      reportDelayMs: 1500,
      writeWhileOff: 'powersOn',
    },
  },
};
