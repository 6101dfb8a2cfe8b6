import {XMLValidator} from 'fast-xml-parser';

import {COLORS, FONTS, GRADIENTS} from '../../src/constants/theme';
import {
  listResources,
  readXml,
  RESOURCE_DIRECTORY,
  SOURCE_DIRECTORY,
} from './androidProject';
import {findCaptures, listFiles, readText} from './projectFiles';

const resources = listResources();
const xmlPaths = listFiles(SOURCE_DIRECTORY, /\.xml$/);
const kotlinPaths = listFiles(SOURCE_DIRECTORY, /\.kt$/);

function findReferences(filePaths, pattern) {
  const text = filePaths.map(readText).join('\n');
  return [...new Set(findCaptures(text, pattern))];
}

test.each(xmlPaths)('%s is well-formed', filePath => {
  expect(XMLValidator.validate(readText(filePath))).toBe(true);
});

test.each(findReferences(xmlPaths, /@(\w+\/[\w.]+)/g))(
  'resolves @%s',
  reference => {
    expect(resources).toContain(reference);
  },
);

test.each(findReferences(kotlinPaths, /(?<![\w.])R\.(\w+\.\w+)/g))(
  'resolves R.%s',
  reference => {
    expect(resources).toContain(reference.replace('.', '/'));
  },
);

test('resolves the notification icon that JavaScript names', () => {
  const source = readText('src/services/notifications.js');

  const [iconName] = findCaptures(source, /smallIcon: '(\w+)'/g);

  expect(resources).toContain(`drawable/${iconName}`);
});

test('takes every color from the theme', () => {
  const [{color}] = readXml(
    `${RESOURCE_DIRECTORY}/values/colors.xml`,
  ).resources;
  const themeColors = [...Object.values(COLORS), ...GRADIENTS.header];

  expect(themeColors).toEqual(
    expect.arrayContaining(color.map(element => element['#text'])),
  );
});

// Android looks up a font family by its file name.
test.each(Object.values(FONTS))('has a font file named %s', fontFamily => {
  expect(listFiles('assets/fonts', /\.ttf$/)).toContain(
    `assets/fonts/${fontFamily}.ttf`,
  );
});
