// Usage: npm run generate:sounds [-- <sound key prefix>]
import fs from 'node:fs';
import {listSounds} from './soundCatalog';
import {encodeSound, getSoundPath, SOUND_DIRECTORY} from './soundFile';

const keyPrefix = process.argv[2] ?? '';
const sounds = listSounds().filter(({soundKey}) =>
  soundKey.startsWith(keyPrefix),
);
if (sounds.length === 0) {
  throw new RangeError(`No sound key starts with "${keyPrefix}"`);
}

fs.mkdirSync(SOUND_DIRECTORY, {recursive: true});
for (const {soundKey, renderSignal} of sounds) {
  const bytes = encodeSound(renderSignal());
  fs.writeFileSync(getSoundPath(soundKey), bytes);
  console.log(`${soundKey}.wav: ${bytes.length} bytes`);
}
