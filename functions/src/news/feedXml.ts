import { XMLParser } from 'fast-xml-parser';

/** Child elements by tag name, attributes by "@name", and raw content as "#text". */
export interface XmlElement {
  [key: string]: XmlElement[] | string | undefined;
}

// The parser returns the content of these elements raw, so unescaped HTML inside one of them
// cannot unbalance the tree.
const RAW_CONTENT_TAGS = [
  'title',
  'link',
  'guid',
  'description',
  'summary',
  'content',
  'content:encoded',
  'category',
  'dc:creator',
];

// With processEntities off, entities declared in a DOCTYPE are never expanded or loaded.
const parser = new XMLParser({
  processEntities: false,
  ignoreAttributes: false,
  ignorePiTags: true,
  attributeNamePrefix: '@',
  parseTagValue: false,
  alwaysCreateTextNode: true,
  stopNodes: RAW_CONTENT_TAGS.map(tagName => `..${tagName}`),
  isArray: (_name, _path, _isLeafNode, isAttribute) => !isAttribute,
});

const CDATA_OR_REFERENCE =
  /<!\[CDATA\[(.*?)(?:\]\]>|$)|&(amp|lt|gt|quot|apos|#\d+|#x[\da-fA-F]+);/gs;
const PREDEFINED_ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
};
const MAX_ASCII_CODE_POINT = 0x7f;

// References above ASCII are left to the HTML decoder, which also maps the windows-1252 numbers
// (such as &#146;) that publishers emit.
function decodeReference(name: string): string {
  if (!name.startsWith('#')) {
    return PREDEFINED_ENTITIES[name] ?? '';
  }
  const codePoint = name.startsWith('#x') ? parseInt(name.slice(2), 16) : Number(name.slice(1));
  return codePoint <= MAX_ASCII_CODE_POINT ? String.fromCodePoint(codePoint) : `&${name};`;
}

function unescapeXml(rawText: string): string {
  return rawText
    .replace(CDATA_OR_REFERENCE, (_match, cdata?: string, referenceName = '') => {
      return cdata ?? decodeReference(referenceName);
    })
    .trim();
}

export function parseXml(xml: string): XmlElement {
  return parser.parse(xml) as XmlElement;
}

/** Returns the children with the first of `tagNames`, then those with the second, and so on. */
export function getChildren(element: XmlElement, ...tagNames: string[]): XmlElement[] {
  return tagNames.flatMap(tagName => {
    const children = element[tagName];
    return Array.isArray(children) ? children : [];
  });
}

export function getRawContent(element: XmlElement): string {
  const content = element['#text'];
  return typeof content === 'string' ? content : '';
}

export function getText(element: XmlElement): string {
  return unescapeXml(getRawContent(element));
}

/** Returns an empty string for a missing attribute. */
export function getAttribute(element: XmlElement, name: string): string {
  const value = element[`@${name}`];
  return typeof value === 'string' ? unescapeXml(value) : '';
}
