const MAX_URL_LENGTH = 2048;
const TRACKING_PARAMETER = /^(utm_\w+|at_\w+|fbclid|gclid|cmpid|cmp|ocid|smid|wt_mc)$/i;

/** Resolves `link` against `baseUrl`. Returns null unless it is http(s) without credentials. */
export function resolveWebUrl(link: string, baseUrl: string): string | null {
  if (link === '' || !URL.canParse(link, baseUrl)) {
    return null;
  }
  const { protocol, username, password, href } = new URL(link, baseUrl);
  const isWebProtocol = protocol === 'https:' || protocol === 'http:';
  const hasCredentials = username !== '' || password !== '';
  return isWebProtocol && !hasCredentials && href.length <= MAX_URL_LENGTH ? href : null;
}

/** Identifies a page regardless of scheme, "www.", trailing slash, fragment and tracking. */
export function getUrlKey(url: string): string {
  const { host, pathname, searchParams } = new URL(url);
  const query = new URLSearchParams(
    [...searchParams].filter(([name]) => !TRACKING_PARAMETER.test(name)),
  );
  return `${host.replace(/^www\./, '')}${pathname.replace(/\/$/, '')}?${query}`;
}
