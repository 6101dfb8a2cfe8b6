import {DeviceEventEmitter, Linking} from 'react-native';

import {installNativeModule} from '../../dev/testing/nativeModules';
import {createLightsService} from './lights';

const WARM_WHITE_READING = {
  on: true,
  brightness: 40,
  hue: 27,
  saturation: 42,
  colorTemperatureMireds: 370,
  minColorTemperatureMireds: 153,
  colorMode: null,
};

function createTestService(methods, os = 'ios') {
  installNativeModule(os, 'EmberbeatLights', methods);
  return createLightsService();
}

function readLightState(overrides) {
  const readLight = async () => ({...WARM_WHITE_READING, ...overrides});
  return createTestService({readLight}).read('sofa');
}

describe('list', () => {
  async function getListedLight(fields, os) {
    const listLights = async () => [{id: 'sofa', bridgeId: null, ...fields}];
    const [light] = await createTestService({listLights}, os).list();
    return light;
  }

  test.each([
    ['ios', undefined, 10, 100, 400],
    ['android', true, 4, 250, 100],
    ['android', false, 1, 1000, 400],
  ])(
    'supplies the limits of a light on %s with isLocal %s',
    async (os, isLocal, maxCommandsPerSecond, writeIntervalMs, fadeMs) => {
      expect(await getListedLight({isLocal}, os)).toStrictEqual({
        id: 'sofa',
        bridgeId: null,
        queueId: 'light:sofa',
        attributeIntervalMs: 0,
        maxRequestCount: 1,
        maxCommandsPerSecond,
        writeIntervalMs,
        fadeMs,
      });
    },
  );

  test('assigns a bridged light to the queue of its bridge', async () => {
    expect(await getListedLight({bridgeId: 'hue'})).toMatchObject({
      bridgeId: 'hue',
      queueId: 'bridge:hue',
      attributeIntervalMs: 100,
      maxRequestCount: 4,
    });
  });
});

describe('read', () => {
  test('reports warm white as a color temperature only', async () => {
    expect(await readLightState()).toEqual({
      on: true,
      brightness: 40,
      hue: null,
      saturation: null,
      colorTemperatureMireds: 370,
    });
  });

  test('drops the stale color temperature of a blue light', async () => {
    expect(await readLightState({hue: 240, saturation: 90})).toMatchObject({
      hue: 240,
      saturation: 90,
      colorTemperatureMireds: null,
    });
  });

  test('reports full brightness for a non-dimmable light', async () => {
    expect((await readLightState({brightness: null})).brightness).toBe(100);
  });

  test('rejects as unreachable when the power state is unknown', async () => {
    await expect(readLightState({on: null})).rejects.toMatchObject({
      code: 'unreachable',
    });
  });
});

describe('write', () => {
  test('sends only attributes that have a value', async () => {
    const writeLight = jest.fn();

    await createTestService({writeLight}).write('sofa', {
      on: false,
      brightness: NaN,
      hue: 0,
      saturation: undefined,
      colorTemperatureMireds: null,
    });

    expect(writeLight.mock.calls).toStrictEqual([
      ['sofa', {on: false, hue: 0}],
    ]);
  });

  test('preserves the native error code', async () => {
    const writeLight = jest.fn().mockRejectedValue({code: 'busy'});

    const result = createTestService({writeLight}).write('sofa', {on: true});

    await expect(result).rejects.toMatchObject({code: 'busy'});
  });
});

describe('access', () => {
  test('openAccessSettings opens Settings on iOS', async () => {
    await createTestService().openAccessSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('openAccessSettings reopens the consent screen on Android', async () => {
    const requestAccess = jest.fn();

    await createTestService({requestAccess}, 'android').openAccessSettings();

    expect(requestAccess).toHaveBeenCalledTimes(1);
  });
});

describe('addChangeListener', () => {
  function emitChangeBurst() {
    DeviceEventEmitter.emit('lightsChanged');
    DeviceEventEmitter.emit('lightsChanged');
    jest.runAllTimers();
  }

  test('reports each burst of native events once', () => {
    const listener = jest.fn();
    createTestService().addChangeListener(listener);

    emitChangeBurst();
    emitChangeBurst();

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('reports nothing after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = createTestService().addChangeListener(listener);
    DeviceEventEmitter.emit('lightsChanged');

    unsubscribe();
    emitChangeBurst();

    expect(listener).not.toHaveBeenCalled();
  });
});

test('gives no brightness for an off light that reports none', async () => {
  const state = await readLightState({on: false, brightness: null});

  expect(state.brightness).toBeNull();
});

describe('addReportListener', () => {
  function emitReport(overrides) {
    const listener = jest.fn();
    createTestService().addReportListener(listener);
    DeviceEventEmitter.emit('lightStateChanged', {
      id: 'sofa',
      reading: {...WARM_WHITE_READING, ...overrides},
    });
    return listener;
  }

  test('converts a reading as read does', async () => {
    const state = await readLightState();

    expect(emitReport()).toHaveBeenCalledWith('sofa', state);
  });

  test('ignores a reading with no power state', () => {
    expect(emitReport({on: null})).not.toHaveBeenCalled();
  });
});
