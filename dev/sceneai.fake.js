import alea from 'alea';
import {colord} from 'colord';
import {LANDSCAPES} from '../src/constants/landscapes';
import {MOTIONS} from '../src/constants/modes';
import {getBuiltInPalette} from '../src/constants/palettes';
import {waitForDuration} from './timers';

/** While `unresponsive`, `getAvailability` never settles. */
export const AI_AVAILABILITIES = [
  'available',
  'unsupported',
  'disabled',
  'downloadable',
  'downloading',
  'unresponsive',
];

/** `slow` replies after the app's timeout. `error` also fails the download. */
export const AI_REPLY_MODES = ['good', 'malformed', 'slow', 'error'];

export const REPLY_DELAY_MS = 1200;
export const SLOW_REPLY_DELAY_MS = 16000;
export const DOWNLOAD_DURATION_MS = 4000;

const VARIANT_SUFFIXES = ['', ' Reverie', ' Afterglow', ' Haze'];
const VARIANT_HUE_STEP_DEGREES = 14;

const LANDSCAPE_BY_PALETTE_ID = {
  dusk: 'sea',
  ember: 'stage',
  forest: 'forest',
  neon: 'skyline',
  thunder: 'mountains',
  carnival: 'stage',
  flame: 'mountains',
  amber: 'dunes',
  phantom: 'forest',
  drizzle: 'skyline',
};

// Columns: keywords, name, palette id, motion, soundscape.
const THEMES = [
  [/ocean|\bsea\b|beach|wave/i, 'Dusk Tide', 'dusk', 'drift', 'waves'],
  [/jazz|lounge|dinner/i, 'Velvet Jazz Bar', 'ember', 'drift', 'none'],
  [/forest|garden|jungle/i, 'Misty Forest', 'forest', 'drift', 'wind'],
  [/tokyo|neon|city/i, 'Tokyo Rain', 'neon', 'flicker', 'city'],
  [/storm|thunder/i, 'Distant Thunder', 'thunder', 'flash', 'storm'],
  [/party|disco|dance/i, 'Mirror Ball', 'carnival', 'pulse', 'none'],
  [/fire|cabin|cosy/i, 'Cabin Embers', 'flame', 'flicker', 'fire'],
  [/desert|dawn|sunrise|sunset/i, 'Desert Dawn', 'amber', 'static', 'wind'],
  [/ghost|haunted|spooky/i, 'Witching Hour', 'phantom', 'flicker', 'haunted'],
  [/\brain/i, 'Window Rain', 'drizzle', 'drift', 'rain'],
].map(([keywords, name, paletteId, motion, soundscape]) => ({
  keywords,
  name,
  colors: getBuiltInPalette(paletteId).colors,
  motion,
  soundscape,
  landscape: LANDSCAPE_BY_PALETTE_ID[paletteId],
}));

function createRandomTheme(moodText, random) {
  const baseHue = random() * 360;
  return {
    name: moodText
      .split(' ')
      .slice(0, 3)
      .map(word => word.replace(/^[a-z]/, letter => letter.toUpperCase()))
      .join(' '),
    colors: [0, 40, 80, 170].map(hueOffset =>
      colord({h: baseHue + hueOffset, s: 80, v: 95}).toHex(),
    ),
    motion: MOTIONS[Math.floor(random() * MOTIONS.length)],
    soundscape: 'none',
    landscape: LANDSCAPES[Math.floor(random() * LANDSCAPES.length)],
  };
}

/** Returns JSON text that depends only on `moodText` and `repeatCount`. */
function createReply(moodText, repeatCount) {
  const random = alea(moodText);
  const theme =
    THEMES.find(({keywords}) => keywords.test(moodText)) ??
    createRandomTheme(moodText, random);
  const variantIndex = repeatCount % VARIANT_SUFFIXES.length;
  const hueOffset = variantIndex * VARIANT_HUE_STEP_DEGREES;
  return JSON.stringify({
    name: theme.name + VARIANT_SUFFIXES[variantIndex],
    colors: theme.colors.map(color => colord(color).rotate(hueOffset).toHex()),
    motion: theme.motion,
    intensity: Math.round(35 + random() * 45),
    speed: 0.5 + random(),
    soundscape: theme.soundscape,
    beatReactive: theme.motion === 'pulse',
    landscape: theme.landscape,
  });
}

/** A keyword table in place of the on-device model. A repeated mood gets a variant. */
export function createFakeSceneAi({
  availability = 'available',
  replyMode = 'good',
} = {}) {
  const prompts = [];

  async function generate(prompt) {
    const requestMode = replyMode;
    const repeatCount = prompts.filter(
      ({moodText}) => moodText === prompt.moodText,
    ).length;
    prompts.push(prompt);
    await waitForDuration(
      requestMode === 'slow' ? SLOW_REPLY_DELAY_MS : REPLY_DELAY_MS,
    );
    if (availability !== 'available' || requestMode === 'error') {
      throw new Error(
        `Generation failed: availability=${availability}, replyMode=${requestMode}`,
      );
    }
    const reply = createReply(prompt.moodText, repeatCount);
    return requestMode === 'malformed'
      ? reply.slice(0, reply.length / 2)
      : reply;
  }

  async function downloadModel() {
    availability = 'downloading';
    await waitForDuration(DOWNLOAD_DURATION_MS);
    if (replyMode === 'error') {
      availability = 'downloadable';
      throw new Error('Download failed: replyMode=error');
    }
    availability = 'available';
  }

  return {
    generate,
    getAvailability: async () =>
      availability === 'unresponsive' ? new Promise(() => {}) : availability,
    downloadModel,

    getPrompts: () => prompts,
    setAvailability(nextAvailability) {
      availability = nextAvailability;
    },
    setReplyMode(nextReplyMode) {
      replyMode = nextReplyMode;
    },
  };
}
