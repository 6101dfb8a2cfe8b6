// Rasterizes the SVG sources in assets/artwork/source.
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {PRESETS} from '../src/constants/presets';

const ARTWORK_DIRECTORY = path.join(__dirname, '../assets/artwork');
const FULL_SIZE_PX = 1800;
const TILE_SIZE_PX = 600;
const LOGO_SIZE_PX = 300;
const ILLUSTRATION_SIZE_PX = 1000;
const ILLUSTRATION_NAMES = ['error', 'no-access', 'no-lights'];
const JPEG_OPTIONS = {quality: 92, chromaSubsampling: '4:4:4'};

const getArtworkPath = fileName => path.join(ARTWORK_DIRECTORY, fileName);

const rasterizeSource = (name, sizePx) =>
  sharp(getArtworkPath(`source/${name}.svg`)).resize(sizePx, sizePx);

async function generateArtwork() {
  await mkdir(getArtworkPath('tiles'), {recursive: true});
  await rasterizeSource('logo', LOGO_SIZE_PX).toFile(
    getArtworkPath('logo.png'),
  );
  await mkdir(getArtworkPath('states'), {recursive: true});
  for (const name of ILLUSTRATION_NAMES) {
    await rasterizeSource(`states/${name}`, ILLUSTRATION_SIZE_PX).toFile(
      getArtworkPath(`states/${name}.png`),
    );
  }
  for (const {presetKey} of PRESETS) {
    await rasterizeSource(presetKey, FULL_SIZE_PX)
      .jpeg(JPEG_OPTIONS)
      .toFile(getArtworkPath(`${presetKey}.jpg`));
    await rasterizeSource(presetKey, TILE_SIZE_PX)
      .jpeg(JPEG_OPTIONS)
      .toFile(getArtworkPath(`tiles/${presetKey}.jpg`));
  }
}

generateArtwork();
