// Writes assets/licenses.json: the fonts, the native libraries, the direct
// dependencies and every other package in a release bundle.
import {mkdtempSync, readdirSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {PROJECT_ROOT, readText} from '../nativeChecks/projectFiles';
import {buildReleaseBundle} from '../nativeChecks/releaseBundle';
import {COPYRIGHTS_BY_PACKAGE, NATIVE_LIBRARIES} from './notices';

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const FONT_LICENSE_PATHS = {
  'Bricolage Grotesque': 'assets/fonts/BricolageGrotesque-OFL.txt',
  Inter: 'assets/fonts/Inter-OFL.txt',
};

/** Joins hard-wrapped lines, so that paragraphs wrap to the screen's width. */
const readParagraphs = filePath =>
  readText(filePath)
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

function listPackageDirectories(platform) {
  const outputDirectory = mkdtempSync(
    path.join(tmpdir(), 'emberbeat-licenses-'),
  );
  const {sourcePaths} = buildReleaseBundle(platform, outputDirectory);
  rmSync(outputDirectory, {recursive: true});
  return sourcePaths.flatMap(
    sourcePath => PACKAGE_DIRECTORY_PATTERN.exec(sourcePath)?.[0] ?? [],
  );
}

function convertToLicense({copyrights, ...fields}) {
  const terms = readParagraphs(
    path.join(__dirname, 'texts', `${fields.identifier}.txt`),
  );
  return {...fields, text: [...copyrights, terms].join('\n\n')};
}

function readPackageLicense(directory) {
  const {name, license: identifier} = JSON.parse(
    readText(path.join(directory, 'package.json')),
  );
  if (name in COPYRIGHTS_BY_PACKAGE) {
    return convertToLicense({
      name,
      identifier,
      copyrights: [COPYRIGHTS_BY_PACKAGE[name]],
    });
  }
  const fileName = readdirSync(path.join(PROJECT_ROOT, directory)).find(entry =>
    /^licen[cs]e/i.test(entry),
  );
  if (!fileName) {
    throw new Error(
      `${name} has no license file; add it to COPYRIGHTS_BY_PACKAGE`,
    );
  }
  return {
    name,
    identifier,
    text: readParagraphs(path.join(directory, fileName)),
  };
}

const directories = [
  ...Object.keys(dependencies).map(name => `node_modules/${name}`),
  ...['ios', 'android'].flatMap(listPackageDirectories),
];
const licensesByName = new Map();
for (const directory of new Set(directories)) {
  const license = readPackageLicense(directory);
  licensesByName.set(license.name, license);
}
for (const [name, filePath] of Object.entries(FONT_LICENSE_PATHS)) {
  licensesByName.set(name, {
    name,
    identifier: 'OFL-1.1',
    text: readParagraphs(filePath),
  });
}

const licenses = [
  ...licensesByName.values(),
  ...NATIVE_LIBRARIES.map(convertToLicense),
].sort((first, second) => first.name.localeCompare(second.name, 'en'));
writeFileSync(
  path.join(PROJECT_ROOT, 'assets/licenses.json'),
  `${JSON.stringify(licenses, null, 2)}\n`,
);
