const HOSTNAME_PATTERN = /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+?)(?::\d+)?(?:[/?#]|$)/i;

/**
 * Returns the host of an http(s) URL without "www.", or an empty string. React Native's
 * URL.hostname treats everything before an "@" in the path as credentials, so it names the wrong site.
 */
export function getHostname(url: string): string {
  return HOSTNAME_PATTERN.exec(url)?.[1] ?? '';
}
