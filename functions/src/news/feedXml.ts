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
const MAX_CODE_POINT = 0x10ffff;
const C1_CONTROL_OR_SURROGATE = /[\u0080-\u009F\p{Surrogate}]/u;

// An invalid reference is left to the HTML decoder, which maps the windows-1252 numbers that
// publishers emit (such as &#146;) and replaces the rest.
function decodeReference(name: string): string {
  if (!name.startsWith('#')) {
    return PREDEFINED_ENTITIES[name] ?? '';
  }
  const codePoint = name.startsWith('#x') ? parseInt(name.slice(2), 16) : Number(name.slice(1));
  const isValid =
    codePoint <= MAX_CODE_POINT && !C1_CONTROL_OR_SURROGATE.test(String.fromCodePoint(codePoint));
  return isValid ? String.fromCodePoint(codePoint) : `&${name};`;
}

function unescapeXml(rawText: string): string {
  return rawText
    .replace(CDATA_OR_REFERENCE, (_match, cdata?: string, referenceName = '') => {
      return cdata ?? decodeReference(referenceName);
    })
    .trim();
}

/** Throws if `xml` declares an entity: feeds need none, and nested ones expand exponentially. */
export function parseXml(xml: string): XmlElement {
  const [prolog = ''] = xml.split(/<[a-z]/i, 1);
  const entityName = prolog.match(/<!ENTITY[\s%]+([\w.:-]{1,40})/)?.[1];
  if (entityName) {
    throw new Error(`The document declares the entity "${entityName}"; entities are not supported`);
  }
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
