import { useCallback, useEffect, useState } from 'react';
import { useIsOnline } from '../../redux/hooks';

export interface PageState {
  url: string;
  /** True once the member has followed a link away from the article. */
  canGoBack: boolean;
  /** 0 to 1. */
  progress: number;
  hasFailed: boolean;
}

interface ArticlePage {
  page: PageState;
  updatePage(changes: Partial<PageState>): void;
  /** Returns a failed page to its initial state. Does nothing to any other page. */
  retryPage(): void;
}

function buildInitialState(url: string): PageState {
  return { url, canGoBack: false, progress: 0, hasFailed: false };
}

/** The state of the web view. A failed page is retried when the device reconnects. */
export function useArticlePage(articleUrl: string): ArticlePage {
  const isOnline = useIsOnline();
  const [page, setPage] = useState(buildInitialState(articleUrl));

  const retryPage = useCallback(
    () => setPage(current => (current.hasFailed ? buildInitialState(articleUrl) : current)),
    [articleUrl],
  );
  useEffect(() => {
    if (isOnline) {
      retryPage();
    }
  }, [isOnline, retryPage]);

  return {
    page,
    updatePage: changes => setPage(current => ({ ...current, ...changes })),
    retryPage,
  };
}
