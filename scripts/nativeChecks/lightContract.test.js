import {findCaptures, listFiles, readText} from './projectFiles';

const readSource = (directory, fileName) =>
  readText(
    listFiles(directory, /\.(kt|swift)$/).find(filePath =>
      filePath.endsWith(`/${fileName}`),
    ),
  );

const listKotlinKeys = fileName =>
  findCaptures(readSource('android', fileName), /"(\w+)" to /g);

// Matches a dictionary's keys and the names in a list of attribute tuples.
const listSwiftKeys = fileName =>
  findCaptures(readSource('ios', fileName), /^\s*\(?"(\w+)"[:,]/gm);

test('both platforms describe a light with the same fields, isLocal aside', () => {
  expect(new Set(listKotlinKeys('Light.kt'))).toEqual(
    new Set([...listSwiftKeys('HomeKitLight.swift'), 'isLocal']),
  );
});

test('both platforms report a reading with the same fields', () => {
  const keys = listKotlinKeys('LightState.kt');

  expect(keys).toContain('brightness');
  expect(new Set(listSwiftKeys('HomeKitLight+State.swift'))).toEqual(
    new Set(keys),
  );
});

test("MATTER_FADE_MS equals Kotlin's transition time", () => {
  const [, transitionTenths] = readSource('android', 'MatterUnits.kt').match(
    /TRANSITION_TIME: UShort = (\d+)u/,
  );

  expect(readText('src/services/lights.js')).toContain(
    `MATTER_FADE_MS = ${transitionTenths * 100};`,
  );
});
