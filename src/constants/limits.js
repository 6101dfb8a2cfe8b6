export const LATENCY_MS = {min: 0, max: 500, default: 150};
export const MIC_GAIN = {min: 0.5, max: 3, default: 1};
export const SENSITIVITY = {min: 1, max: 10, default: 6};
export const BRIGHTNESS_CAP = {min: 10, max: 100, default: 100};
export const BRIGHTNESS = {min: 10, max: 100, default: 100};
export const VOLUME = {min: 0, max: 100, default: 100};
export const INTENSITY = {min: 0, max: 100, default: 60};
export const SPEED = {min: 0.25, max: 4, default: 1};
export const SLEEP_MINUTES = {min: 5, max: 240, default: 30};
export const PALETTE_COLOR_COUNT = {min: 2, max: 6};

// Text lengths are counted in graphemes, after `normalizeText`.
export const PALETTE_NAME_LENGTH = {min: 1, max: 30};
export const SCENE_NAME_LENGTH = {min: 1, max: 40};
export const PROMPT_LENGTH = {min: 3, max: 200};

export const FRAME_SAMPLE_COUNT = 1024;
export const FREE_SAVED_SCENE_COUNT = 2;
export const MAX_PINNED_MODE_COUNT = 4;
