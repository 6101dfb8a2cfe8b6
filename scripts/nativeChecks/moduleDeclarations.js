import {findCaptures, listFiles, readText} from './projectFiles';

const IOS_PROMISE_PARAMETER_COUNT = 2;
const ANDROID_PROMISE_PARAMETER_COUNT = 1;

/** Formats a method and its JavaScript argument count, as in `readLight/1`. */
export const formatSignature = (methodName, argumentCount) =>
  `${methodName}/${argumentCount}`;

const countColons = text => text.split(':').length - 1;

function readSourceContaining(directory, filePattern, text) {
  const sources = listFiles(directory, filePattern).map(readText);
  const source = sources.find(candidate => candidate.includes(text));
  if (!source) {
    throw new Error(`No ${filePattern} file in ${directory} contains ${text}`);
  }
  return source;
}

const readSwiftModule = moduleName =>
  readSourceContaining('ios', /\.swift$/, `@objc(${moduleName})`);

/** Lists the selectors that `RCT_EXTERN_METHOD` exports for a module. */
export function listExportedSelectors(moduleName) {
  const macro = `RCT_EXTERN_MODULE(${moduleName},`;
  const source = readSourceContaining('ios', /\.m$/, macro);
  const [moduleBlock] = source.slice(source.indexOf(macro)).split('@end');
  const [, ...declarations] = moduleBlock.split('RCT_EXTERN_METHOD');
  return declarations.map(text => findCaptures(text, /(\w+:)/g).join(''));
}

function convertToSwiftSelector(declaration) {
  const [methodName] = declaration.split('(');
  return `${methodName}:${findCaptures(declaration, /,\s*(\w+:)/g).join('')}`;
}

/** Lists the selectors of a module's `@objc func name(_ …)` methods. */
export const listSwiftSelectors = moduleName =>
  findCaptures(
    readSwiftModule(moduleName),
    /@objc func (\w+\(\s*_ [^)]*)/g,
  ).map(convertToSwiftSelector);

function readIosModule(moduleName) {
  const convertToSignature = selector =>
    formatSignature(
      selector.split(':')[0],
      countColons(selector) - IOS_PROMISE_PARAMETER_COUNT,
    );
  const source = readSwiftModule(moduleName);
  const constantNames = findCaptures(
    source,
    /Notification\.Name\.(\w+)\.rawValue/g,
  );

  return {
    signatures: listExportedSelectors(moduleName).map(convertToSignature),
    eventNames: [
      ...constantNames.map(readNotificationName),
      ...findCaptures(source, /sendEvent\(withName: "(\w+)"/g),
    ],
  };
}

function readNotificationName(constantName) {
  const prefix = `let ${constantName} = Notification.Name("`;
  const source = readSourceContaining('ios', /\.swift$/, prefix);
  return source.split(prefix)[1].split('"')[0];
}

function readAndroidModule(moduleName) {
  const source = readSourceContaining(
    'android',
    /\.kt$/,
    `NAME = "${moduleName}"`,
  );
  const convertToSignature = declaration =>
    formatSignature(
      declaration.split('(')[0],
      countColons(declaration) - ANDROID_PROMISE_PARAMETER_COUNT,
    );

  return {
    signatures: findCaptures(
      source,
      /@ReactMethod\s+fun (\w+\([^)]*: Promise)/g,
    ).map(convertToSignature),
    eventNames: findCaptures(source, /emitDeviceEvent\("(\w+)"/g),
  };
}

/** Returns the `signatures` and `eventNames` that native source declares. */
export const readModuleDeclaration = (platform, moduleName) =>
  platform === 'ios'
    ? readIosModule(moduleName)
    : readAndroidModule(moduleName);
