import { foldText, toAsciiDigits } from './text';

const SOCIAL_APPS = 'snap|snapchat|insta|instagram|ig|discord|telegram|whatsapp|tiktok|kik|wechat';

// Dates and year ranges have as many digits as a phone number.
const DATE =
  /\b(\d{1,2}[./-]\d{1,2}[./-](19|20)\d\d|(19|20)\d\d-\d\d-\d\d|(19|20)\d\d ?- ?(19|20)\d\d)\b/g;

const CONTACT_PATTERNS = [
  /\d(?:[ .()\u2010-\u2015-]{0,3}\d){6}/,
  // An e-mail address or an @handle.
  /@[a-z_][\w.]{2}/,
  /\bat [a-z]{2,20} dot [a-z]{2}/,
  new RegExp(`\\b(${SOCIAL_APPS}) ?[:=] ?\\w`),
  new RegExp(`\\b(my|mi|mon|me on) (${SOCIAL_APPS})\\b`),
  /\b(wa\.me|t\.me|discord\.gg|(instagram|snapchat|tiktok|facebook)\.com)\//,
];

/** True if `text` appears to hold a phone number, an e-mail address or a social media handle. */
export function containsContactDetails(text: string): boolean {
  const normalizedText = toAsciiDigits(foldText(text)).replace(DATE, ',');
  return CONTACT_PATTERNS.some(pattern => pattern.test(normalizedText));
}
