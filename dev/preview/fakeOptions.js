// Persists the fakes' state in localStorage across a reload.
export const FAKE_OPTIONS_KEY = 'preview:fakeOptions';

const FIRST_LAUNCH_LIGHTS = {
  accessStatus: 'undetermined',
  ackLatencyMs: 50,
  visibleLatencyMs: 150,
  // An estimate: Apple does not document how long HomeKit accepts writes.
  backgroundGraceMs: 1000,
};

/** Returns the options for `createFakeServices`; by default, a first launch. */
export function loadFakeOptions() {
  const options = JSON.parse(localStorage.getItem(FAKE_OPTIONS_KEY)) ?? {};
  return {
    ...options,
    lights: {...FIRST_LAUNCH_LIGHTS, ...options.lights},
    microphone: {permissionStatus: 'undetermined', ...options.microphone},
  };
}

export async function saveFakeOptions({lights, microphone, network}) {
  // Empty storage means that a reset is in progress.
  if (localStorage.length === 0) {
    return;
  }
  const options = {
    lights: {
      accessStatus: await lights.getAccessStatus(),
      lights: lights
        .getLights()
        .map(light => ({...light, state: lights.getState(light.id)})),
    },
    microphone: {permissionStatus: await microphone.getPermissionStatus()},
    network: {state: network.getState()},
  };
  localStorage.setItem(FAKE_OPTIONS_KEY, JSON.stringify(options));
}
