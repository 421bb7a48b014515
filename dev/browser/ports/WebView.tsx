import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactNode } from 'react';
import type { WebViewProps } from '../../../app/ports/views';
import { fetchOrThrow } from '../../standIns/http';

/**
 * A cross-origin frame reports neither navigation nor errors, so this fetches each page and displays
 * it without scripts. A site that refuses cross-origin requests is reported through onError.
 */
export function WebView({
  ref,
  url,
  accessibilityLabel,
  onProgress,
  onNavigate,
  onError,
}: WebViewProps): ReactNode {
  const [followedUrls, setFollowedUrls] = useState<string[]>([]);
  const [html, setHtml] = useState('');
  const currentUrl = followedUrls.at(-1) ?? url;

  useImperativeHandle(ref, () => ({ goBack: () => setFollowedUrls(urls => urls.slice(0, -1)) }));

  const loadPage = useEffectEvent(async (pageUrl: string, signal: AbortSignal) => {
    onProgress(0);
    try {
      setHtml(await (await fetchOrThrow(pageUrl, { signal, credentials: 'omit' })).text());
      onNavigate({ url: pageUrl, canGoBack: followedUrls.length > 0 });
      onProgress(1);
    } catch {
      if (!signal.aborted) {
        onError();
      }
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void loadPage(currentUrl, controller.signal);
    return () => controller.abort();
  }, [currentUrl]);

  function followLink(event: MouseEvent): void {
    event.preventDefault();
    const href = (event.target as Element).closest('a')?.getAttribute('href');
    const linkUrl = href ? new URL(href, currentUrl) : null;
    if (linkUrl?.protocol.startsWith('http')) {
      setFollowedUrls(urls => [...urls, linkUrl.href]);
    }
  }

  return (
    <iframe
      className="web-view"
      title={accessibilityLabel}
      sandbox="allow-same-origin"
      srcDoc={html}
      onLoad={event => event.currentTarget.contentDocument?.addEventListener('click', followLink)}
    />
  );
}
