import {
  buildNestedEntityFeed,
  buildRssFeed,
  buildRssItem,
  type EntryFields,
} from '../../../test/fixtures/newsFeeds';
import { MAX_ENTRY_COUNT, parseFeed } from './parseFeed';

const FEED_URL = 'https://news.test/feeds/latest.xml';

function parseText(xml: string) {
  return parseFeed({ bytes: Buffer.from(xml), url: FEED_URL });
}

function parseRssItem(fields: EntryFields) {
  return parseText(buildRssFeed(buildRssItem(fields)))[0];
}

function parseAtomEntry(content: string, feedAttributes = '') {
  return parseText(`<feed ${feedAttributes}><entry>${content}</entry></feed>`)[0];
}

describe('formats', () => {
  const expectedArticle = {
    title: 'Harbour reopens',
    description: 'Boats are back.',
    url: 'https://news.test/harbour',
    published_at: '2027-01-08T10:00:00.000Z',
  };

  test('reads RSS 2.0', () => {
    const article = parseRssItem({
      link: 'https://news.test/harbour',
      description: 'Boats are back.',
      pubDate: 'Fri, 08 Jan 2027 10:00:00 GMT',
    });
    expect(article).toEqual(expectedArticle);
  });

  test('reads RDF', () => {
    const articles = parseText(`<rdf:RDF><channel><title>Gazette</title></channel><item>
      <title>Harbour reopens</title><link>https://news.test/harbour</link>
      <description>Boats are back.</description><dc:date>2027-01-08T11:00:00+01:00</dc:date>
    </item></rdf:RDF>`);
    expect(articles).toEqual([expectedArticle]);
  });

  test('reads Atom, with the alternate link and the publication date', () => {
    const article = parseAtomEntry(`<title>Harbour reopens</title>
      <link rel="edit" href="https://news.test/edit"/><link href="https://news.test/harbour"/>
      <updated>2027-01-09T00:00:00Z</updated><published>2027-01-08T10:00:00Z</published>
      <summary>Boats are back.</summary>`);
    expect(article).toEqual(expectedArticle);
  });

  test('keeps document order', () => {
    const titles = ['Second', 'Third', 'First'];
    const articles = parseText(buildRssFeed(...titles.map(title => buildRssItem({ title }))));
    expect(articles.map(article => article.title)).toEqual(titles);
  });

  test('returns no articles for a feed without entries', () => {
    expect(parseText(buildRssFeed())).toEqual([]);
  });

  test.each(['', '{"items":[]}', '<!DOCTYPE html><html><body>Not found</body></html>'])(
    'rejects the non-feed %j',
    text => expect(() => parseText(text)).toThrow('not an RSS, RDF or Atom feed'),
  );

  test('rejects a feed with too many entries', () => {
    const xml = buildRssFeed(buildRssItem().repeat(MAX_ENTRY_COUNT + 1));
    expect(() => parseText(xml)).toThrow('1001 entries; the limit is 1000');
  });
});

describe('encodings', () => {
  const xml = buildRssFeed(buildRssItem({ title: 'Café in Zürich' }));

  test.each([
    ['UTF-8 by default', Buffer.from(xml), undefined],
    ['a UTF-16 byte order mark', Buffer.from(`\uFEFF${xml}`, 'utf16le'), undefined],
    [
      'the XML declaration',
      Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${xml}`, 'latin1'),
      undefined,
    ],
    ['the HTTP charset', Buffer.from(xml, 'latin1'), 'windows-1252'],
  ])('follows %s', (_name, bytes, charset) => {
    expect(parseFeed({ bytes, url: FEED_URL, charset })[0]?.title).toBe('Café in Zürich');
  });
});

describe('text', () => {
  test.each([
    ['<![CDATA[Fish & chips]]>', 'Fish & chips'],
    ['Fish &amp;amp; chips', 'Fish & chips'],
    ['Cuts&notes at AT&T', 'Cuts&notes at AT&T'],
    ['It&#8217;s caf&eacute;&nbsp;time', 'It’s café time'],
    ['It&#146;s here', 'It’s here'],
    ['&lt;em&gt;Dune&lt;/em&gt; returns', 'Dune returns'],
    ['CO<sub>2</sub> levels fall', 'CO2 levels fall'],
    ['The &lt;dialog&gt; element', 'The <dialog> element'],
    ['3 &lt; 5 and 7 &gt; 2', '3 < 5 and 7 > 2'],
    ['\n  Two\r\n\tlines  ', 'Two lines'],
    ['Left\u202Eright&#7;', 'Leftright'],
    ['007', '007'],
  ])('reads the title %j as %j', (title, expectedTitle) => {
    expect(parseRssItem({ title })?.title).toBe(expectedTitle);
  });

  test.each([
    ['<title type="text">Using &lt;b&gt; well</title>', 'Using <b> well'],
    ['<title type="html">Using &lt;b&gt;bold&lt;/b&gt;</title>', 'Using bold'],
    ['<title type="xhtml"><div>Using <i>&lt;b&gt;</i></div></title>', 'Using <b>'],
  ])('follows the Atom type of %s', (element, expectedTitle) => {
    expect(parseAtomEntry(`${element}<link href="/a"/>`)?.title).toBe(expectedTitle);
  });

  test('reduces an HTML description to its text', () => {
    const description = `<![CDATA[<h2>Update</h2><img src="a.png" alt="Photo"><script>run()</script>
      <ul><li>Read <a href="https://news.test">more</a></li></ul>]]>`;
    expect(parseRssItem({ description })?.description).toBe('Update Read more');
  });

  test('reads the entries after a description with unclosed HTML tags', () => {
    const xml = buildRssFeed(
      buildRssItem({ description: 'One<br>two' }),
      buildRssItem({ description: 'Three' }),
    );
    expect(parseText(xml).map(article => article.description)).toEqual(['One two', 'Three']);
  });

  test('truncates a long description between grapheme clusters', () => {
    const article = parseRssItem({ description: '👩‍🚀'.repeat(300) });
    expect(article?.description).toBe(`${'👩‍🚀'.repeat(239)}…`);
  });

  test('reads an entry whose description is nested 50,000 levels deep', () => {
    const description = `<![CDATA[Start${'<b>'.repeat(50_000)}]]>`;
    expect(parseRssItem({ description })?.description).toBe('Start');
  });

  test.each(['', '\u200B', '<img src="a.png"/>'])('omits an entry titled %j', title => {
    expect(parseRssItem({ title })).toBeUndefined();
  });
});

describe('declared entities', () => {
  test('rejects nested entities', () => {
    expect(() => parseText(buildNestedEntityFeed())).toThrow('declares the entity "level0"');
  });

  test('rejects an external entity', () => {
    const doctype = '<!DOCTYPE rss [<!ENTITY notes SYSTEM "notes.txt">]>';
    const xml = doctype + buildRssFeed(buildRssItem({ title: '&notes;' }));
    expect(() => parseText(xml)).toThrow('declares the entity "notes"');
  });

  test('accepts an article that quotes an entity declaration', () => {
    const description = '<![CDATA[Avoid <!ENTITY name "value"> in feeds]]>';
    expect(parseRssItem({ description })?.title).toBe('Harbour reopens');
  });
});

describe('links', () => {
  test.each([
    ['/world/harbour', 'https://news.test/world/harbour'],
    ['\n  HTTPS://News.Test/a \n', 'https://news.test/a'],
    ['https://news.test/?p=1&#038;copy=2', 'https://news.test/?p=1&copy=2'],
    ['https://news.test/caf&#233;', 'https://news.test/caf%C3%A9'],
    ['<![CDATA[https://news.test/?a=1&b=2]]>', 'https://news.test/?a=1&b=2'],
  ])('resolves %j to %s', (link, expectedUrl) => {
    expect(parseRssItem({ link })?.url).toBe(expectedUrl);
  });

  test('resolves against xml:base', () => {
    const article = parseAtomEntry(
      '<title>Harbour</title><link href="harbour"/>',
      'xml:base="https://other.test/2027/"',
    );
    expect(article?.url).toBe('https://other.test/2027/harbour');
  });

  test('falls back to a permalink guid', () => {
    const article = parseRssItem({ link: undefined, guid: 'https://news.test/guid' });
    expect(article?.url).toBe('https://news.test/guid');
  });

  test('does not treat an opaque guid as a relative link', () => {
    expect(parseRssItem({ link: undefined, guid: '4956764' })).toBeUndefined();
  });

  test.each([
    // eslint-disable-next-line no-script-url
    'javascript:alert(1)',
    ' JaVa&#9;Script:alert(1)',
    'data:text/html,hello',
    'file:///notes.txt',
    'intent://scan/#Intent;end',
    'https://news.test@other.test/',
    '',
  ])('omits an entry that links to %j', link => {
    expect(parseRssItem({ link })).toBeUndefined();
  });
});

describe('adverts', () => {
  test.each<EntryFields>([
    { title: 'Featured Advertiser' },
    { title: 'SPONSORED: A better mattress' },
    { title: '[Ad] A better mattress' },
    { title: 'A better mattress | Paid Post' },
    { title: 'A better mattress #ad' },
    { title: 'Mattress promo codes for January' },
    { description: 'This post is sponsored by Mattress Co.' },
    { category: 'Sponsored Content' },
    { 'dc:creator': '<![CDATA[Partner Content]]>' },
    { link: 'https://ads.news.test/click' },
    { link: 'https://news.test/sponsored-content/mattress' },
  ])('omits %j', fields => {
    expect(parseRssItem(fields)).toBeUndefined();
  });

  test.each<EntryFields>([
    { title: 'Sponsored walk raises thousands' },
    { title: 'Officials say the attack was state-sponsored' },
    { title: 'Ad-free tier gets more expensive' },
    { title: 'Advertisers leave the platform' },
    { title: 'Promoted side wins its first match' },
    { description: 'The bill, sponsored by two senators, passed.' },
    { description: 'Sponsored by two senators, the bill passed.' },
    { category: 'Advertising' },
    { link: 'https://news.test/media/sponsored-posts-face-new-rules' },
  ])('keeps %j', fields => {
    expect(parseRssItem(fields)).toBeDefined();
  });
});
