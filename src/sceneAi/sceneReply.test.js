import fc from 'fast-check';
import {LANDSCAPES} from '../constants/landscapes';
import {MOTIONS} from '../constants/modes';
import {SOUNDSCAPES} from '../constants/soundscapes';
import {measureText} from '../utils/text';
import {parseSceneReply} from './sceneReply';

const MOOD_TEXT = 'calm ocean';
const PROPERTY_OPTIONS = {seed: 20270108, numRuns: 1000};

const VALID_FIELDS = {
  name: 'Dusk Tide',
  colors: ['#0E5185', '#2EC4D6'],
  motion: 'pulse',
  intensity: 40,
  speed: 0.5,
  soundscape: 'waves',
  beatReactive: true,
  landscape: 'forest',
};
const VALID_REPLY = JSON.stringify(VALID_FIELDS);

const createReply = overrides =>
  JSON.stringify({...VALID_FIELDS, ...overrides});

test.each([
  ['alone', VALID_REPLY],
  ['in a code fence', `\`\`\`json\n${VALID_REPLY}\n\`\`\``],
  ['in an unclosed code fence', `\`\`\`json\n${VALID_REPLY}`],
  ['in prose', `Here you go: ${VALID_REPLY} Enjoy!`],
  ['after prose with braces', `For {mood}:\n\`\`\`\n${VALID_REPLY}\n\`\`\``],
])('accepts JSON %s', (_title, replyText) => {
  expect(parseSceneReply(replyText, MOOD_TEXT)).toEqual(VALID_FIELDS);
});

test.each([
  ['no text', undefined],
  ['prose', "I can't help with that."],
  ['truncated JSON', VALID_REPLY.slice(0, -5)],
  ['a JSON null', 'null'],
  ['no colors', createReply({colors: undefined})],
  ['one valid color', createReply({colors: ['#FF0000', '#GG0000', 7]})],
  ['only black', createReply({colors: ['#000000', '#000', '#0A0A0A']})],
])('rejects a reply with %s', (_title, replyText) => {
  expect(parseSceneReply(replyText, MOOD_TEXT)).toBeNull();
});

test.each([
  ['intensity', 250, 100],
  ['intensity', -1, 0],
  ['intensity', 33.6, 34],
  ['intensity', '75%', 75],
  ['intensity', null, 60],
  ['speed', 0, 0.25],
  ['speed', 99, 4],
  ['speed', 'fast', 1],
  ['motion', 'swirl', 'drift'],
  ['motion', ' Flicker ', 'flicker'],
  ['soundscape', 'none', null],
  ['soundscape', 'constructor', null],
  ['landscape', ' Stage', 'stage'],
  ['landscape', 'volcano', 'sea'],
  ['name', '\u200B', MOOD_TEXT],
  ['name', `${'a'.repeat(39)}🇬🇧🇫🇷`, `${'a'.repeat(39)}🇬🇧`],
  ['beatReactive', 'false', false],
  ['beatReactive', 'true', true],
  ['name', '  Dusk\n\u0000Tide ', 'Dusk Tide'],
  ['name', '🌊'.repeat(41), '🌊'.repeat(40)],
  ['name', 'Tide\ud83c', 'Tide'],
  ['name', ' ', MOOD_TEXT],
  ['colors', ['#f00', '00ff00'], ['#FF0000', '#00FF00']],
  ['colors', ['#FF000080', 'rgb(0, 0, 255)'], ['#FF0000', '#0000FF']],
])('converts %s %j to %j', (field, value, expected) => {
  const scene = parseSceneReply(createReply({[field]: value}), MOOD_TEXT);

  expect(scene[field]).toEqual(expected);
});

test('uses a default name when the mood is unprintable too', () => {
  const scene = parseSceneReply(
    createReply({name: null}),
    '\u0001\u0002\u0003',
  );

  expect(scene.name).toBe('New scene');
});

test('keeps the first 6 valid colors', () => {
  const colors = [1, 2, 3, 4, 5, 6, 7].map(digit => `#FF000${digit}`);
  const replyText = createReply({colors: ['invalid', ...colors]});

  const scene = parseSceneReply(replyText, MOOD_TEXT);

  expect(scene.colors).toEqual(colors.slice(0, 6));
});

describe('for generated replies', () => {
  const isValidScene = scene =>
    /^\S(.*\S)?$/u.test(scene.name) &&
    measureText(scene.name) <= 40 &&
    LANDSCAPES.includes(scene.landscape) &&
    /^(#[0-9A-F]{6}){2,6}$/.test(scene.colors.join('')) &&
    MOTIONS.includes(scene.motion) &&
    Number.isInteger(scene.intensity) &&
    scene.intensity >= 0 &&
    scene.intensity <= 100 &&
    scene.speed >= 0.25 &&
    scene.speed <= 4 &&
    [null, ...Object.keys(SOUNDSCAPES)].includes(scene.soundscape) &&
    typeof scene.beatReactive === 'boolean';

  const anyText = fc.string({unit: 'binary', size: 'medium'});
  const anyValue = fc.oneof(fc.jsonValue(), fc.double(), anyText);

  test('any field values beside 2 valid colors give a valid scene', () => {
    const anyFields = fc.record({
      name: anyValue,
      colors: fc
        .array(anyValue)
        .map(values => [...values, ...VALID_FIELDS.colors]),
      motion: anyValue,
      intensity: anyValue,
      speed: anyValue,
      soundscape: anyValue,
      beatReactive: anyValue,
      landscape: anyValue,
    });

    const property = fc.property(anyFields, fields =>
      isValidScene(parseSceneReply(createReply(fields), MOOD_TEXT)),
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('any text gives a valid scene or null', () => {
    const corruptedReply = fc
      .tuple(fc.nat(VALID_REPLY.length), fc.nat(8), fc.string({maxLength: 4}))
      .map(
        ([index, deleteCount, insertedText]) =>
          VALID_REPLY.slice(0, index) +
          insertedText +
          VALID_REPLY.slice(index + deleteCount),
      );

    const property = fc.property(
      fc.oneof(anyText, fc.json(), corruptedReply),
      replyText => {
        const scene = parseSceneReply(replyText, MOOD_TEXT);
        return scene === null || isValidScene(scene);
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
