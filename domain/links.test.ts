import { splitLinks } from './links';

test('a link is separated from the punctuation around it', () => {
  expect(splitLinks('Try (example.com/a).')).toEqual([
    { text: 'Try (', url: null },
    { text: 'example.com/a', url: 'https://example.com/a' },
    { text: ').', url: null },
  ]);
});

test.each(['file:///notes.txt', 'ftp://example.com', 'sam@example.com'])('%s stays text', text => {
  expect(splitLinks(text)).toEqual([{ text, url: null }]);
});
