import path from 'node:path';

import {NativeEventEmitter, NativeModules, Platform} from 'react-native';

import {createFakeLogger} from '../../dev/logger.fake';
import {
  formatSignature,
  listExportedSelectors,
  listSwiftSelectors,
  readModuleDeclaration,
} from './moduleDeclarations';
import {findCaptures, listFiles, PROJECT_ROOT, readText} from './projectFiles';

jest.mock('nanoevents', () => ({createNanoEvents: () => ({on() {}})}));
jest.mock('react-native', () => ({
  AppState: {addEventListener() {}},
  Linking: {addEventListener() {}, getInitialURL() {}, openSettings() {}},
  NativeEventEmitter: jest.fn(),
  NativeModules: {},
  Platform: {},
}));
jest.mock('react-native-audio-api', () => ({
  AudioManager: new Proxy({}, {get: () => async () => {}}),
}));
jest.mock('react-native-branch', () => ({}));
jest.mock('react-native-config', () => ({}));

const ADAPTER_PATHS = listFiles('src/services', /(?<!\.test)\.js$/).filter(
  filePath => readText(filePath).includes('NativeModules'),
);
const adapterSource = ADAPTER_PATHS.map(readText).join('\n');
const MODULE_NAMES = [
  ...new Set(findCaptures(adapterSource, /\b(Emberbeat[A-Z]\w+)/g)),
];

function createRecordingModule(usage) {
  const createMethod =
    methodName =>
    async (...args) => {
      if (methodName === 'addListener') {
        usage.eventNames.add(args[0]);
      } else {
        usage.signatures.add(formatSignature(methodName, args.length));
      }
    };
  return new Proxy({}, {get: (_, methodName) => createMethod(methodName)});
}

async function callEveryMethod(adapterPath) {
  const [createService] = Object.values(
    require(path.join(PROJECT_ROOT, adapterPath)),
  );
  const service = createService({logger: createFakeLogger()});
  // The stubs resolve with undefined, so a method can reject after its call.
  await Promise.allSettled(
    Object.values(service).map(async method => method([], [])),
  );
}

/** Runs the adapters and returns the methods and events used, by module. */
async function recordUsage(platform) {
  Platform.OS = platform;
  NativeEventEmitter.mockImplementation(nativeModule => nativeModule);
  const usageByModule = {};
  for (const moduleName of MODULE_NAMES) {
    usageByModule[moduleName] = {signatures: new Set(), eventNames: new Set()};
    NativeModules[moduleName] = createRecordingModule(
      usageByModule[moduleName],
    );
  }
  await Promise.all(ADAPTER_PATHS.map(callEveryMethod));
  return usageByModule;
}

const IOS_MODULE_NAMES = [
  'EmberbeatCallState',
  'EmberbeatLights',
  'EmberbeatSceneAi',
  'EmberbeatShortcuts',
];

describe.each([
  ['ios', IOS_MODULE_NAMES],
  ['android', MODULE_NAMES],
])('on %s', (platform, moduleNames) => {
  let usageByModule;

  beforeAll(async () => {
    usageByModule = await recordUsage(platform);
  });

  test("JavaScript calls only the platform's modules", () => {
    const usedNames = MODULE_NAMES.filter(name =>
      Object.values(usageByModule[name]).some(names => names.size > 0),
    );

    expect(new Set(usedNames)).toEqual(new Set(moduleNames));
  });

  describe.each(moduleNames)('%s', moduleName => {
    test.each(['signatures', 'eventNames'])(
      'declares exactly the %s that JavaScript uses',
      key => {
        const declaration = readModuleDeclaration(platform, moduleName);

        expect(new Set(declaration[key])).toEqual(
          usageByModule[moduleName][key],
        );
      },
    );
  });
});

test.each(MODULE_NAMES)('EmberbeatPackage registers %s', moduleName => {
  const className = `${moduleName.replace('Emberbeat', '')}Module`;
  const source = readText(
    'android/app/src/main/java/com/emberbeat/EmberbeatPackage.kt',
  );

  expect(source).toContain(`${className}.NAME,`);
  expect(source).toContain(`${className}.NAME -> ${className}(`);
});

test.each(IOS_MODULE_NAMES)(
  'Swift implements each selector that %s exports',
  moduleName => {
    expect(listSwiftSelectors(moduleName)).toEqual(
      listExportedSelectors(moduleName),
    );
  },
);
