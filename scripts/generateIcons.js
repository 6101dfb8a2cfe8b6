// Renders the app icons and launch-screen logos of both platforms from logo.svg.
import {readFileSync} from 'node:fs';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import {COLORS, GRADIENTS} from '../src/constants/theme';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const ANDROID_RESOURCES = path.join(ROOT_DIRECTORY, 'android/app/src/main/res');
const IOS_CATALOG = path.join(ROOT_DIRECTORY, 'ios/Emberbeat/Images.xcassets');
const LOGO_PATH = path.join(ROOT_DIRECTORY, 'assets/artwork/source/logo.svg');

const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [1, 2, 3];
const IOS_ICON_SIZE_PX = 1024;
const SPLASH_LOGO_SIZE_DP = 100;
const ANDROID_SPLASH_SIZE_DP = 288;
// A launcher shows the central 72 dp of an adaptive icon's 108 dp layers.
const ADAPTIVE_ICON_SIZE_DP = 108;
const ADAPTIVE_LOGO_SIZE_DP = 52;
const IOS_LOGO_SIZE_PX = 760;

// Layers are SVG fragments in the logo's own 100 x 100 coordinate system.
const LOGO = readFileSync(LOGO_PATH, 'utf8').replace(/<\/?svg[^>]*>/g, '');

// The flame is bottom-heavy, so an icon looks centered with it slightly raised.
const raiseLayer = layer => `<g transform="translate(0 -3)">${layer}</g>`;

const GLOW = `
  <radialGradient id="glow" gradientUnits="userSpaceOnUse" cx="50" cy="66" r="88">
    <stop offset="0.1" stop-color="${GRADIENTS.header[2]}"/>
    <stop offset="0.56" stop-color="${GRADIENTS.header[1]}"/>
    <stop offset="1" stop-color="${COLORS.background}"/>
  </radialGradient>
  <rect x="-100" y="-100" width="300" height="300" fill="url(#glow)"/>`;

// The red channel is the mask: it is full in the flame and near 0 in the bars.
const SILHOUETTE = `
  <filter id="redToGray" color-interpolation-filters="sRGB">
    <feColorMatrix values="1.1 0 0 0 -0.1  1.1 0 0 0 -0.1  1.1 0 0 0 -0.1  0 0 0 1 0"/>
  </filter>
  <mask id="flame"><g filter="url(#redToGray)">${LOGO}</g></mask>
  <rect width="100" height="100" fill="${COLORS.white}" mask="url(#flame)"/>`;

const ADAPTIVE_SIZES = {
  size: ADAPTIVE_ICON_SIZE_DP,
  logoSize: ADAPTIVE_LOGO_SIZE_DP,
};

const ANDROID_IMAGES = {
  'mipmap/ic_launcher_background': {layers: GLOW, ...ADAPTIVE_SIZES},
  'mipmap/ic_launcher_foreground': {
    layers: raiseLayer(LOGO),
    ...ADAPTIVE_SIZES,
  },
  'mipmap/ic_launcher_monochrome': {
    layers: raiseLayer(SILHOUETTE),
    ...ADAPTIVE_SIZES,
  },
  'drawable/bootsplash_logo': {
    layers: LOGO,
    size: ANDROID_SPLASH_SIZE_DP,
    logoSize: SPLASH_LOGO_SIZE_DP,
  },
  'drawable/ic_logo': {layers: LOGO, size: 36},
  'drawable/ic_logo_monochrome': {layers: SILHOUETTE, size: 24},
};

// The App Store rejects a default icon with an alpha channel. iOS draws its own
// background behind the dark icon, and tints an opaque grayscale one.
const IOS_ICONS = [
  {appearance: null, layers: GLOW + raiseLayer(LOGO), isOpaque: true},
  {appearance: 'dark', layers: raiseLayer(LOGO), isOpaque: false},
  {appearance: 'tinted', layers: raiseLayer(SILHOUETTE), isOpaque: true},
];

/**
 * Writes a square PNG of `size` x `scale` pixels, in whose center the logo's
 * box spans `logoSize` x `scale` pixels.
 */
async function writeImage(filePath, image, scale = 1) {
  const {layers, size, logoSize = size, isOpaque = false} = image;
  const extent = (100 * size) / logoSize;
  const origin = (100 - extent) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg"
    width="${size * scale}" height="${size * scale}"
    viewBox="${origin} ${origin} ${extent} ${extent}">${layers}</svg>`;

  await mkdir(path.dirname(filePath), {recursive: true});
  await sharp(Buffer.from(svg))
    .flatten(isOpaque)
    .png({compressionLevel: 9, adaptiveFiltering: true})
    .toFile(filePath);
}

function writeCatalogContents(directory, images) {
  const contents = {images, info: {author: 'xcode', version: 1}};
  return writeFile(
    path.join(directory, 'Contents.json'),
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

async function generateAndroidImages() {
  for (const [resource, image] of Object.entries(ANDROID_IMAGES)) {
    const [type, name] = resource.split('/');
    for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
      const directory = path.join(ANDROID_RESOURCES, `${type}-${density}`);
      await writeImage(path.join(directory, `${name}.png`), image, scale);
    }
  }
}

async function generateIosAppIcon() {
  const directory = path.join(IOS_CATALOG, 'AppIcon.appiconset');
  const images = [];
  for (const {appearance, ...icon} of IOS_ICONS) {
    const filename = `${appearance ?? 'default'}.png`;
    await writeImage(path.join(directory, filename), {
      ...icon,
      size: IOS_ICON_SIZE_PX,
      logoSize: IOS_LOGO_SIZE_PX,
    });
    images.push({
      ...(appearance && {
        appearances: [{appearance: 'luminosity', value: appearance}],
      }),
      filename,
      idiom: 'universal',
      platform: 'ios',
      size: `${IOS_ICON_SIZE_PX}x${IOS_ICON_SIZE_PX}`,
    });
  }
  await writeCatalogContents(directory, images);
}

async function generateIosSplashLogo() {
  const directory = path.join(IOS_CATALOG, 'BootSplashLogo.imageset');
  const image = {layers: LOGO, size: SPLASH_LOGO_SIZE_DP};
  const images = [];
  for (const scale of IOS_SCALES) {
    const filename = `logo@${scale}x.png`;
    await writeImage(path.join(directory, filename), image, scale);
    images.push({filename, idiom: 'universal', scale: `${scale}x`});
  }
  await writeCatalogContents(directory, images);
}

async function generateIcons() {
  await generateAndroidImages();
  await generateIosAppIcon();
  await generateIosSplashLogo();
}

generateIcons();
