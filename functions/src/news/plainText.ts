import { compile } from 'html-to-text';
import { collapseWhitespace, isWithinLength, truncateText } from '../../../domain/text';

// Some feeds carry whole articles, of which only the start is kept.
const MAX_HTML_LENGTH = 5000;
const MAX_HTML_DEPTH = 30;

const BARE_AMPERSAND = /&(?!#?\w+;)/g;
const LITERAL_LESS_THAN =
  /<(?!\/?(a|b|br|cite|code|em|font|i|img|p|q|small|span|strong|sub|sup|u)(\s[^<>]*)?\/?>)/gi;
const CONTROL_OR_BIDI_OVERRIDE = /(?!\s)[\p{Cc}\u202A-\u202E\u2066-\u2069]/gu;

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_HTML_DEPTH, ellipsis: '' },
  selectors: [
    { selector: 'a', format: 'inline' },
    ...['img', 'figure', 'hr', 'iframe', 'script', 'style'].map(selector => ({
      selector,
      format: 'skip',
    })),
    // The default formats of these add bullets, quotation marks or upper case.
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'ul', 'ol', 'li', 'td', 'th'].map(
      selector => ({ selector, format: 'block' }),
    ),
  ],
});

export function convertHtmlToText(html: string): string {
  const text = convertHtml(html.slice(0, MAX_HTML_LENGTH));
  return collapseWhitespace(text.replace(CONTROL_OR_BIDI_OVERRIDE, '')).normalize('NFC');
}

/** For text that has no markup, but may have HTML entities that XML does not define. */
export function decodeHtmlEntities(text: string): string {
  return convertHtmlToText(text.replace(BARE_AMPERSAND, '&amp;').replaceAll('<', '&lt;'));
}

/**
 * RSS does not say whether a title is text or HTML, and publishers use both. This removes
 * formatting such as "<em>" and keeps other angle brackets, as in "The <dialog> element".
 */
export function stripFormattingTags(text: string): string {
  const escapedText = text
    .slice(0, MAX_HTML_LENGTH)
    .replace(BARE_AMPERSAND, '&amp;')
    .replace(LITERAL_LESS_THAN, '&lt;');
  return convertHtmlToText(escapedText);
}

export function truncateWithEllipsis(text: string, maxLength: number): string {
  return isWithinLength(text, maxLength) ? text : `${truncateText(text, maxLength - 1).trimEnd()}…`;
}
