export function createFakeSceneAi({availability = 'unsupported'} = {}) {
  return {getAvailability: async () => availability};
}
export const AI_AVAILABILITIES = [
  'available',
  'unsupported',
  'disabled',
  'downloadable',
  'downloading',
];
export const AI_REPLY_MODES = ['good', 'malformed', 'slow'];
