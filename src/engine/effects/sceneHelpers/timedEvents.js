import {SOUNDSCAPES} from '../../../constants/soundscapes';
import {scaleByIntensity} from './curves';
import {listScheduledEvents} from './eventSchedule';
import {createSound} from './eventSounds';

const SOUND_PROBABILITY = 0.5;
const SOUND_GAIN = 0.7;

/**
 * Lists the events of an effect that follows `schedule` only while there is no
 * beat. Some of them play the first one-shot of `context.soundscape`.
 */
export function listTimedEvents(context, previousTimeMs, {type, schedule}) {
  if (context.beat) {
    return [];
  }
  const strength = scaleByIntensity(context, 0.4, 1);
  const volume = strength * SOUND_GAIN;
  const oneShotName = SOUNDSCAPES[context.soundscape]?.oneShotNames[0];
  return listScheduledEvents(context, schedule, previousTimeMs).map(
    ({index}) => {
      const hasSound =
        oneShotName &&
        context.noise.getRandom('sound', index) < SOUND_PROBABILITY;
      const sounds = hasSound
        ? [createSound(context, {oneShotName, variantIndex: index, volume})]
        : [];
      return {type, strength, sounds};
    },
  );
}
