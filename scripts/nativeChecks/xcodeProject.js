import path from 'node:path';

import {parse} from '@bacons/xcode/json';

import {readText} from './projectFiles';

export const PROJECT_FILE_PATH = 'ios/Emberbeat.xcodeproj/project.pbxproj';

const project = parse(readText(PROJECT_FILE_PATH));
export const {objects} = project;
const rootObject = objects[project.rootObject];

/** Lists `[objectId, path]` for each source-tree file under a group. */
function listFileEntries(objectId, parentDirectory) {
  const object = objects[objectId];
  if (object.sourceTree !== '<group>' || object.path === 'Pods') {
    return [];
  }
  const objectPath = path.posix.join(parentDirectory, object.path ?? '');
  return object.children
    ? object.children.flatMap(childId => listFileEntries(childId, objectPath))
    : [[objectId, objectPath]];
}

/** Paths from the project root. SDK, Pods and built files are excluded. */
export const filePathsById = new Map(
  listFileEntries(rootObject.mainGroup, 'ios'),
);

export const getTarget = targetName =>
  rootObject.targets
    .map(targetId => objects[targetId])
    .find(target => target.name === targetName);

/** Lists the file reference ids in a target's build phase of type `isa`. */
export const listPhaseFileIds = (targetName, isa) =>
  getTarget(targetName)
    .buildPhases.map(phaseId => objects[phaseId])
    .find(phase => phase.isa === isa)
    .files.map(buildFileId => objects[buildFileId].fileRef);

export const listPhaseFilePaths = (targetName, isa) =>
  listPhaseFileIds(targetName, isa)
    .map(fileId => filePathsById.get(fileId))
    .sort();
