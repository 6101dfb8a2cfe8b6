/** The looping soundscapes, by the key that `Scene.soundscape` stores. */
export const SOUNDSCAPES = {
  storm: {name: 'Storm', description: 'Rain and thunder'},
  fire: {name: 'Fire', description: 'A crackling fire'},
  haunted: {name: 'Eerie', description: 'Wind, a low drone and creaks'},
  fireworks: {name: 'Fireworks', description: 'Whistles, bangs and crackles'},
  rain: {name: 'Rain', description: 'Soft rain'},
  wind: {name: 'Wind', description: 'Soft wind'},
  waves: {name: 'Waves', description: 'Surf on the shore'},
  projector: {name: 'Projector', description: 'A whirring projector'},
  city: {name: 'City', description: 'A city at night'},
};
