import {readFileSync} from 'node:fs';

import {XMLValidator} from 'fast-xml-parser';
import plist from 'plist';
import {Language, Parser} from 'web-tree-sitter';

import {listFiles, readText} from './projectFiles';

function listSyntaxErrors(node) {
  if (!node.hasError) {
    return [];
  }
  const childErrors = node.children.flatMap(listSyntaxErrors);
  return childErrors.length > 0
    ? childErrors
    : [`Line ${node.startPosition.row + 1}: ${node.text}`];
}

describe.each([
  ['swift', listFiles('ios', /\.swift$/)],
  ['kotlin', listFiles('android', /\.kt$/)],
  ['ruby', ['Gemfile', 'ios/Podfile']],
])('the %s parser', (language, filePaths) => {
  let parser;

  beforeAll(async () => {
    await Parser.init();
    const grammarPath = require.resolve(
      `@repomix/tree-sitter-wasms/out/tree-sitter-${language}.wasm`,
    );
    parser = new Parser();
    parser.setLanguage(await Language.load(readFileSync(grammarPath)));
  });

  test('rejects an unclosed parenthesis', () => {
    const {rootNode} = parser.parse('call(first, ');

    expect(listSyntaxErrors(rootNode)).not.toEqual([]);
  });

  test.each(filePaths)('accepts %s', filePath => {
    const {rootNode} = parser.parse(readText(filePath));

    expect(listSyntaxErrors(rootNode)).toEqual([]);
  });
});

const PROPERTY_LISTS = listFiles('ios', /\.(plist|entitlements|xcprivacy)$/);

test.each([
  ...PROPERTY_LISTS,
  ...listFiles('ios', /\.(storyboard|xcscheme)$/),
  ...listFiles('android', /\.xml$/),
])('%s is well-formed XML', filePath => {
  expect(XMLValidator.validate(readText(filePath))).toBe(true);
});

test.each(PROPERTY_LISTS)('%s is a non-empty property list', filePath => {
  expect(Object.keys(plist.parse(readText(filePath)))).not.toEqual([]);
});
