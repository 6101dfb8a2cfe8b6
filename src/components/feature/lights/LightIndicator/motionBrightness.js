/**
 * Returns an on-screen brightness, 0-1, that suggests `motion`. Each waveform
 * has period 1 in `position`, so the animation loops without a jump.
 */
export function getMotionBrightness(motion, position) {
  'worklet';
  const angle = 2 * Math.PI * position;
  switch (motion) {
    case 'pulse':
      return 0.5 + 0.5 * Math.sin(3 * angle);
    case 'flicker':
      return 0.65 + 0.2 * Math.sin(7 * angle) + 0.15 * Math.sin(11 * angle);
    case 'flash':
      return Math.max(0, Math.sin(2 * angle)) ** 12;
    case 'drift':
      return 0.7 + 0.3 * Math.sin(angle);
    default:
      return 1;
  }
}
