import {colord} from 'colord';
import {getDefaultLandscape, LANDSCAPES} from '../constants/landscapes';
import {
  INTENSITY,
  PALETTE_COLOR_COUNT,
  SCENE_NAME_LENGTH,
  SPEED,
} from '../constants/limits';
import {MOTIONS} from '../constants/modes';
import {DEFAULT_MOTION, DEFAULT_SCENE_NAME} from '../constants/sceneAi';
import {SOUNDSCAPES} from '../constants/soundscapes';
import {clamp, roundToHundredths} from '../utils/math';
import {normalizeText, truncateText} from '../utils/text';

const FENCED_OBJECT = /```(?:json)?\s*(\{[\s\S]*?\})\s*```/i;
const UNPREFIXED_HEX_COLOR = /^[0-9a-f]{6}$/i;
// The HSV value, in percent, below which a light looks off.
const MIN_VISIBLE_VALUE = 15;

const readString = value => (typeof value === 'string' ? value.trim() : '');

/** Returns the JSON object in `text`, ignoring a code fence or prose around it, or null. */
function extractObject(text) {
  const json =
    FENCED_OBJECT.exec(text)?.[1] ??
    text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1);
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

const readName = value =>
  truncateText(normalizeText(readString(value)), SCENE_NAME_LENGTH.max);

const isVisibleColor = color => colord(color).toHsv().v >= MIN_VISIBLE_VALUE;

function readColors(values) {
  if (!Array.isArray(values)) {
    return [];
  }
  return values
    .map(value => readString(value).replace(UNPREFIXED_HEX_COLOR, '#$&'))
    .map(text => colord(text))
    .filter(color => color.isValid())
    .slice(0, PALETTE_COLOR_COUNT.max)
    .map(color => color.alpha(1).toHex().toUpperCase());
}

function readNumber(value, limits) {
  const number =
    typeof value === 'number' ? value : Number.parseFloat(readString(value));
  return Number.isNaN(number)
    ? limits.default
    : clamp(number, limits.min, limits.max);
}

function readOption(value, options) {
  const option = readString(value).toLowerCase();
  return options.includes(option) ? option : null;
}

/**
 * Converts a model's reply to scene fields, each within its limits. It never throws.
 * @param {string} moodText The scene's name if the reply has none.
 * @returns {?object} null unless the reply has a JSON object with at least 2
 *   valid colors, not all of them black.
 */
export function parseSceneReply(replyText, moodText) {
  const reply = extractObject(readString(replyText));
  const colors = readColors(reply?.colors);
  if (colors.length < PALETTE_COLOR_COUNT.min || !colors.some(isVisibleColor)) {
    return null;
  }
  const fields = {
    name: readName(reply.name) || readName(moodText) || DEFAULT_SCENE_NAME,
    colors,
    motion: readOption(reply.motion, MOTIONS) ?? DEFAULT_MOTION,
    intensity: Math.round(readNumber(reply.intensity, INTENSITY)),
    speed: roundToHundredths(readNumber(reply.speed, SPEED)),
    soundscape: readOption(reply.soundscape, Object.keys(SOUNDSCAPES)),
    beatReactive: [true, 'true'].includes(reply.beatReactive),
  };
  const landscape =
    readOption(reply.landscape, LANDSCAPES) ?? getDefaultLandscape(fields);
  return {...fields, landscape};
}
