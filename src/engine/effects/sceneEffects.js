import {driftMotion} from './motions/drift';
import {flashMotion} from './motions/flash';
import {flickerMotion} from './motions/flicker';
import {pulseMotion} from './motions/pulse';
import {staticMotion} from './motions/static';

const MOTION_EFFECTS = {
  pulse: pulseMotion,
  flicker: flickerMotion,
  flash: flashMotion,
  drift: driftMotion,
  static: staticMotion,
};

export function getSceneEffect({motion}) {
  return MOTION_EFFECTS[motion];
}
