import { foldText } from '../../../domain/text';

const LABEL = [
  'ad',
  'advert',
  'advertorial',
  'advertisement(?: feature)?',
  'advertiser content',
  'featured advertiser',
  'sponsored',
  'promoted',
  '(?:sponsor|sponsored|promoted|paid|partner|branded) (?:article|content|post|story|video)',
  'paid (?:partnership|program)',
  'brandvoice',
].join('|');
const SEPARATOR = '(?: ?[:|] ?| [-–—] )';

// A label counts only when it is set apart from the text, so news about advertising is kept.
const LABELLED_TEXT_PATTERNS = [
  new RegExp(`^(?:${LABEL})(?:$|${SEPARATOR})`),
  new RegExp(`${SEPARATOR}(?:${LABEL})$`),
  new RegExp(`[[(](?:${LABEL})[\\])]`),
  /(?:^| )#(?:ad|sponsored)\b/,
  /^this (?:article|post|story) (?:is|was) (?:sponsored|paid for|brought to you) by /,
  /(?:^|[[(|] ?)sponsored by [^,]+$/,
];
const AFFILIATE_TITLE = /\b(?:promo|coupon|bonus) codes?\b/;
const ADVERT_HOST =
  /^(?:ads?|adclick|adserver|paidpost|sponsored)\.[^.]+\.|(?:^|\.)(?:doubleclick\.net|googleadservices\.com|outbrain\.com|taboola\.com)$/;
// A path segment of "ad" is also a country code and a hexadecimal shard.
const ADVERT_PATH = new RegExp(`/(?!ad/)(?:${LABEL.replaceAll(' ', '[-_]?')})s?/`, 'i');

interface AdvertCandidate {
  title: string;
  description: string;
  url: string;
  /** The entry's categories and authors. */
  tags: string[];
}

function hasAdvertLabel(text: string): boolean {
  const foldedText = foldText(text);
  return LABELLED_TEXT_PATTERNS.some(pattern => pattern.test(foldedText));
}

export function isAdvert({ title, description, url, tags }: AdvertCandidate): boolean {
  const { hostname, pathname } = new URL(url);
  return (
    ADVERT_HOST.test(hostname) ||
    ADVERT_PATH.test(pathname) ||
    AFFILIATE_TITLE.test(foldText(title)) ||
    [title, description, ...tags].some(hasAdvertLabel)
  );
}
