import aurora from '../../assets/artwork/aurora.jpg';
import campfire from '../../assets/artwork/campfire.jpg';
import candlelight from '../../assets/artwork/candlelight.jpg';
import christmas from '../../assets/artwork/christmas.jpg';
import fireworks from '../../assets/artwork/fireworks.jpg';
import hauntedHouse from '../../assets/artwork/haunted-house.jpg';
import movieNight from '../../assets/artwork/movie-night.jpg';
import neonCity from '../../assets/artwork/neon-city.jpg';
import nightLight from '../../assets/artwork/night-light.jpg';
import oceanWaves from '../../assets/artwork/ocean-waves.jpg';
import rainyNight from '../../assets/artwork/rainy-night.jpg';
import storm from '../../assets/artwork/storm.jpg';
import auroraTile from '../../assets/artwork/tiles/aurora.jpg';
import campfireTile from '../../assets/artwork/tiles/campfire.jpg';
import candlelightTile from '../../assets/artwork/tiles/candlelight.jpg';
import christmasTile from '../../assets/artwork/tiles/christmas.jpg';
import fireworksTile from '../../assets/artwork/tiles/fireworks.jpg';
import hauntedHouseTile from '../../assets/artwork/tiles/haunted-house.jpg';
import movieNightTile from '../../assets/artwork/tiles/movie-night.jpg';
import neonCityTile from '../../assets/artwork/tiles/neon-city.jpg';
import nightLightTile from '../../assets/artwork/tiles/night-light.jpg';
import oceanWavesTile from '../../assets/artwork/tiles/ocean-waves.jpg';
import rainyNightTile from '../../assets/artwork/tiles/rainy-night.jpg';
import stormTile from '../../assets/artwork/tiles/storm.jpg';

export {default as LOGO_IMAGE} from '../../assets/artwork/logo.png';

/** Images by presetKey. Lists use `tile`, which decodes to a ninth of the memory. */
export const PRESET_ARTWORK = {
  aurora: {full: aurora, tile: auroraTile},
  campfire: {full: campfire, tile: campfireTile},
  candlelight: {full: candlelight, tile: candlelightTile},
  christmas: {full: christmas, tile: christmasTile},
  fireworks: {full: fireworks, tile: fireworksTile},
  'haunted-house': {full: hauntedHouse, tile: hauntedHouseTile},
  'movie-night': {full: movieNight, tile: movieNightTile},
  'neon-city': {full: neonCity, tile: neonCityTile},
  'night-light': {full: nightLight, tile: nightLightTile},
  'ocean-waves': {full: oceanWaves, tile: oceanWavesTile},
  'rainy-night': {full: rainyNight, tile: rainyNightTile},
  storm: {full: storm, tile: stormTile},
};
