/**
 * The artwork of saved scenes, by the key that `Scene.landscape` stores.
 * `wideCropTop` is where a wide card's crop starts, in view box units.
 */
export const LANDSCAPE_DETAILS = {
  mountains: {name: 'Mountains', wideCropTop: 98},
  sea: {name: 'Sea', wideCropTop: 109},
  forest: {name: 'Forest', wideCropTop: 104},
  skyline: {name: 'Skyline', wideCropTop: 80},
  dunes: {name: 'Dunes', wideCropTop: 110},
  stage: {name: 'Stage', wideCropTop: 124},
};

export const LANDSCAPES = Object.keys(LANDSCAPE_DETAILS);

const LANDSCAPE_BY_SOUNDSCAPE = {
  storm: 'mountains',
  fire: 'forest',
  haunted: 'forest',
  fireworks: 'skyline',
  rain: 'skyline',
  wind: 'dunes',
  waves: 'sea',
  projector: 'stage',
  city: 'skyline',
};

/** Returns the landscape of a scene that was stored or generated without one. */
export function getDefaultLandscape({soundscape, beatReactive}) {
  if (soundscape) {
    return LANDSCAPE_BY_SOUNDSCAPE[soundscape];
  }
  return beatReactive ? 'stage' : 'mountains';
}
