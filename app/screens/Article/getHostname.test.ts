import { getHostname } from './getHostname';

test.each([
  ['https://www.news.test/world', 'news.test'],
  ['http://news.test:8080', 'news.test'],
  ['https://other.test/@news.test/story', 'other.test'],
  ['https://other.test?author=editor@news.test', 'other.test'],
  ['https://news.test@other.test/', 'other.test'],
  ['about:blank', ''],
])('the host of %s is "%s"', (url, expectedHostname) => {
  expect(getHostname(url)).toBe(expectedHostname);
});
