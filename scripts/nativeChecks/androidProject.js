import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';

import {findCaptures, listFiles, readText} from './projectFiles';

export const SOURCE_DIRECTORY = 'android/app/src';
export const MANIFEST_PATH = `${SOURCE_DIRECTORY}/main/AndroidManifest.xml`;
export const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;

const parser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  isArray: (name, jsonPath, isLeaf, isAttribute) => !isAttribute,
});

/** Parses an XML file. Child elements are always arrays; attributes are strings. */
export const readXml = filePath => parser.parse(readText(filePath));

function listDeclaredResources(filePath) {
  const {dir, name, ext} = path.parse(filePath);
  const [directoryType] = path.basename(dir).split('-');
  if (directoryType === 'values') {
    const [resources] = readXml(filePath).resources;
    return Object.entries(resources).flatMap(([type, elements]) =>
      elements.map(element => `${type}/${element.name}`),
    );
  }
  const viewIds =
    ext === '.xml' ? findCaptures(readText(filePath), /@\+(id\/\w+)/g) : [];
  return [`${directoryType}/${name}`, ...viewIds];
}

/** Lists the app's resources as `type/name`. */
export const listResources = () =>
  listFiles(RESOURCE_DIRECTORY, /\.(png|xml)$/).flatMap(listDeclaredResources);
