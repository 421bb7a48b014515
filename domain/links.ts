import { find } from 'linkifyjs';

export interface TextSegment {
  text: string;
  /** Set if the segment is an http(s) link. */
  url: string | null;
}

/** The segments' texts, concatenated, equal `text`. */
export function splitLinks(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let index = 0;
  for (const link of find(text, 'url', { defaultProtocol: 'https' })) {
    if (/^https?:\/\//i.test(link.href)) {
      segments.push(
        { text: text.slice(index, link.start), url: null },
        { text: text.slice(link.start, link.end), url: link.href },
      );
      index = link.end;
    }
  }
  segments.push({ text: text.slice(index), url: null });
  return segments.filter(segment => segment.text !== '');
}
