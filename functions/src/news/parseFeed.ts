import { decodeBuffer } from 'encoding-sniffer';
import { isBlank } from '../../../domain/text';
import { resolveWebUrl } from './articleUrl';
import {
  getAttribute,
  getChildren,
  getRawContent,
  getText,
  parseXml,
  type XmlElement,
} from './feedXml';
import { isAdvert } from './isAdvert';
import { parseFeedDate } from './parseFeedDate';
import {
  convertHtmlToText,
  decodeHtmlEntities,
  stripFormattingTags,
  truncateWithEllipsis,
} from './plainText';

export const MAX_ENTRY_COUNT = 1000;
const TITLE_MAX_LENGTH = 300;
const DESCRIPTION_MAX_LENGTH = 240;
const TAG_MAX_LENGTH = 100;

interface FeedDocument {
  bytes: Uint8Array;
  /** The base for relative links. */
  url: string;
  /** The charset parameter of the Content-Type header. */
  charset?: string;
}

export interface FeedArticle {
  title: string;
  description: string;
  url: string;
  /** ISO 8601 in UTC, or null if the entry has no unambiguous date. */
  published_at: string | null;
}

/** Returns the parent of the entries: RSS 2.0's channel, or the root of RDF and Atom. */
function findEntryParent(document: XmlElement): XmlElement {
  const channels = getChildren(document, 'rss').flatMap(rss => getChildren(rss, 'channel'));
  const [parent] = [...channels, ...getChildren(document, 'rdf:RDF', 'feed')];
  if (!parent) {
    throw new Error('The document is not an RSS, RDF or Atom feed');
  }
  return parent;
}

function resolveBaseUrl(element: XmlElement, parentBaseUrl: string): string {
  return resolveWebUrl(getAttribute(element, 'xml:base'), parentBaseUrl) ?? parentBaseUrl;
}

/** Atom declares the format of an element in `type`. `convertUntyped` handles all others. */
function readPlainText(element: XmlElement, convertUntyped: (text: string) => string): string {
  switch (getAttribute(element, 'type')) {
    case 'text':
      return decodeHtmlEntities(getText(element));
    case 'html':
      return convertHtmlToText(getText(element));
    case 'xhtml':
      return convertHtmlToText(getRawContent(element));
    default:
      return convertUntyped(getText(element));
  }
}

function readTitle(entry: XmlElement): string {
  const [element] = getChildren(entry, 'title');
  const title = element ? readPlainText(element, stripFormattingTags) : '';
  return truncateWithEllipsis(title, TITLE_MAX_LENGTH);
}

function readDescription(entry: XmlElement): string {
  for (const tagName of ['description', 'summary', 'content', 'content:encoded']) {
    const [element] = getChildren(entry, tagName);
    const description = element ? readPlainText(element, convertHtmlToText) : '';
    if (description !== '') {
      return truncateWithEllipsis(description, DESCRIPTION_MAX_LENGTH);
    }
  }
  return '';
}

function readUrl(entry: XmlElement, baseUrl: string): string | null {
  const links = getChildren(entry, 'link')
    .filter(link => ['', 'alternate'].includes(getAttribute(link, 'rel')))
    .map(link => getAttribute(link, 'href') || getText(link));
  const permalinks = getChildren(entry, 'guid')
    .filter(guid => getAttribute(guid, 'isPermaLink') !== 'false')
    .map(getText)
    .filter(guid => URL.canParse(guid));
  return [...links, ...permalinks].map(link => resolveWebUrl(link, baseUrl)).find(Boolean) ?? null;
}

function readDate(entry: XmlElement): string | null {
  const elements = getChildren(entry, 'pubDate', 'published', 'dc:date', 'updated');
  return elements.map(element => parseFeedDate(getText(element))).find(Boolean) ?? null;
}

function readTags(entry: XmlElement): string[] {
  return getChildren(entry, 'category', 'dc:subject', 'dc:creator', 'author')
    .flatMap(element => [element, ...getChildren(element, 'name')])
    .map(element => getAttribute(element, 'term') || getText(element))
    .filter(tag => tag.length <= TAG_MAX_LENGTH);
}

function readArticle(entry: XmlElement, feedBaseUrl: string): FeedArticle | null {
  const title = readTitle(entry);
  const url = readUrl(entry, resolveBaseUrl(entry, feedBaseUrl));
  if (isBlank(title) || url === null) {
    return null;
  }
  const article = {
    title,
    description: readDescription(entry),
    url,
    published_at: readDate(entry),
  };
  return isAdvert({ ...article, tags: readTags(entry) }) ? null : article;
}

/**
 * Returns the articles of an RSS 2.0, RDF or Atom feed in document order. Adverts and entries
 * without a title or an http(s) link are omitted. Throws if `bytes` is not a feed.
 */
export function parseFeed({ bytes, url, charset }: FeedDocument): FeedArticle[] {
  const xml = decodeBuffer(Buffer.from(bytes), {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
  });
  const parent = findEntryParent(parseXml(xml));
  const entries = getChildren(parent, 'item', 'entry');
  if (entries.length > MAX_ENTRY_COUNT) {
    throw new Error(`The feed has ${entries.length} entries; the limit is ${MAX_ENTRY_COUNT}`);
  }
  const baseUrl = resolveBaseUrl(parent, url);
  return entries.flatMap(entry => readArticle(entry, baseUrl) ?? []);
}
