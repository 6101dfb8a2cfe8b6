import bang1 from '../../assets/sounds/bang_1.wav';
import bang2 from '../../assets/sounds/bang_2.wav';
import bang3 from '../../assets/sounds/bang_3.wav';
import cityLoop from '../../assets/sounds/city_loop.wav';
import crackle1 from '../../assets/sounds/crackle_1.wav';
import crackle2 from '../../assets/sounds/crackle_2.wav';
import crackle3 from '../../assets/sounds/crackle_3.wav';
import crackle4 from '../../assets/sounds/crackle_4.wav';
import creak1 from '../../assets/sounds/creak_1.wav';
import creak2 from '../../assets/sounds/creak_2.wav';
import creak3 from '../../assets/sounds/creak_3.wav';
import creak4 from '../../assets/sounds/creak_4.wav';
import farThunder1 from '../../assets/sounds/far_thunder_1.wav';
import farThunder2 from '../../assets/sounds/far_thunder_2.wav';
import farThunder3 from '../../assets/sounds/far_thunder_3.wav';
import fireLoop from '../../assets/sounds/fire_loop.wav';
import fireworksLoop from '../../assets/sounds/fireworks_loop.wav';
import gust1 from '../../assets/sounds/gust_1.wav';
import gust2 from '../../assets/sounds/gust_2.wav';
import hauntedLoop from '../../assets/sounds/haunted_loop.wav';
import nearThunder1 from '../../assets/sounds/near_thunder_1.wav';
import nearThunder2 from '../../assets/sounds/near_thunder_2.wav';
import nearThunder3 from '../../assets/sounds/near_thunder_3.wav';
import projectorLoop from '../../assets/sounds/projector_loop.wav';
import rainLoop from '../../assets/sounds/rain_loop.wav';
import sparkle1 from '../../assets/sounds/sparkle_1.wav';
import sparkle2 from '../../assets/sounds/sparkle_2.wav';
import stormLoop from '../../assets/sounds/storm_loop.wav';
import surf1 from '../../assets/sounds/surf_1.wav';
import surf2 from '../../assets/sounds/surf_2.wav';
import surf3 from '../../assets/sounds/surf_3.wav';
import wavesLoop from '../../assets/sounds/waves_loop.wav';
import whistle1 from '../../assets/sounds/whistle_1.wav';
import whistle2 from '../../assets/sounds/whistle_2.wav';
import whistle3 from '../../assets/sounds/whistle_3.wav';
import windLoop from '../../assets/sounds/wind_loop.wav';

/** The bundled file of each sound key. `npm run generate:sounds` writes them. */
export const SOUND_ASSETS = {
  bang_1: bang1,
  bang_2: bang2,
  bang_3: bang3,
  city_loop: cityLoop,
  crackle_1: crackle1,
  crackle_2: crackle2,
  crackle_3: crackle3,
  crackle_4: crackle4,
  creak_1: creak1,
  creak_2: creak2,
  creak_3: creak3,
  creak_4: creak4,
  far_thunder_1: farThunder1,
  far_thunder_2: farThunder2,
  far_thunder_3: farThunder3,
  fire_loop: fireLoop,
  fireworks_loop: fireworksLoop,
  gust_1: gust1,
  gust_2: gust2,
  haunted_loop: hauntedLoop,
  near_thunder_1: nearThunder1,
  near_thunder_2: nearThunder2,
  near_thunder_3: nearThunder3,
  projector_loop: projectorLoop,
  rain_loop: rainLoop,
  sparkle_1: sparkle1,
  sparkle_2: sparkle2,
  storm_loop: stormLoop,
  surf_1: surf1,
  surf_2: surf2,
  surf_3: surf3,
  waves_loop: wavesLoop,
  whistle_1: whistle1,
  whistle_2: whistle2,
  whistle_3: whistle3,
  wind_loop: windLoop,
};
