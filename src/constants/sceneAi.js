export const GENERATION_TIMEOUT_MS = 15000;
export const AVAILABILITY_TIMEOUT_MS = 8000;

export const DEFAULT_MOTION = 'drift';
export const DEFAULT_SCENE_NAME = 'New scene';

/** For each of MOTIONS: its `name` and `icon` on screen, and a `description` for the model. */
export const MOTION_DETAILS = {
  pulse: {name: 'Pulse', icon: 'pulse', description: 'Rhythmic swells'},
  flicker: {name: 'Flicker', icon: 'fire', description: 'Like a flame'},
  flash: {name: 'Flash', icon: 'flash', description: 'Sudden bursts'},
  drift: {name: 'Drift', icon: 'weather-windy', description: 'Slow blends'},
  static: {name: 'Still', icon: 'lightbulb-on', description: 'No movement'},
};

export const MOOD_SUGGESTIONS = [
  'Jazz bar at 2 am',
  'Misty forest',
  '70s disco',
  'Tokyo in the rain',
  'Desert dawn',
  'Log fire',
];
