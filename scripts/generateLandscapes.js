// Converts the SVG files in assets/landscapes to drawings.json, in which each
// placeholder color is the name of its role, so that the app parses no XML.
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import {LANDSCAPES} from '../src/constants/landscapes';

const LANDSCAPE_DIRECTORY = path.join(__dirname, '../assets/landscapes');
const GRADIENT_URL = /^url\(#(\w+)\)$/;
const ROLE_BY_PLACEHOLDER = {
  '#1E1252': 'skyTop',
  '#F2709C': 'skyBottom',
  '#FFE3A8': 'glow',
  '#7A3FC4': 'farLayer',
  '#40217F': 'middleLayer',
  '#130A2B': 'nearLayer',
};

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseAttributeValue: true,
});

function readElement({':@': attributes, ...childrenByTag}) {
  const [[tag, children]] = Object.entries(childrenByTag);
  return {tag, attributes, children: children.map(readElement)};
}

function getColorRole(color) {
  if (!ROLE_BY_PLACEHOLDER[color]) {
    throw new RangeError(`color must be a placeholder, got ${color}`);
  }
  return ROLE_BY_PLACEHOLDER[color];
}

const convertStop = ({attributes}) => ({
  offset: attributes.offset,
  colorRole: getColorRole(attributes['stop-color']),
  opacity: attributes['stop-opacity'] ?? 1,
});

const convertGradient = ({tag, attributes: {id, ...props}, children}) => ({
  tag,
  id,
  props,
  stops: children.map(convertStop),
});

function convertShape({tag, attributes: {fill, ...props}}) {
  const gradientId = GRADIENT_URL.exec(fill)?.[1];
  return gradientId
    ? {tag, gradientId, props}
    : {tag, colorRole: getColorRole(fill), props};
}

function readDrawing(landscape) {
  const filePath = path.join(LANDSCAPE_DIRECTORY, `${landscape}.svg`);
  const [svg] = parser.parse(readFileSync(filePath, 'utf8'));
  const [definitions, ...shapes] = readElement(svg).children;
  return {
    gradients: definitions.children.map(convertGradient),
    shapes: shapes.map(convertShape),
  };
}

const drawings = Object.fromEntries(
  LANDSCAPES.map(landscape => [landscape, readDrawing(landscape)]),
);
writeFileSync(
  path.join(LANDSCAPE_DIRECTORY, 'drawings.json'),
  `${JSON.stringify(drawings, null, 2)}\n`,
);
