import { usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import type { ScreenProps } from '../../navigation/routes';
import type { WebViewHandle } from '../../ports/views';
import { ArticleHeader } from './ArticleHeader';
import { PageFailure } from './PageFailure';
import { PageProgress } from './PageProgress';
import { useArticlePage } from './useArticlePage';

export function ArticleScreen({ navigation, route }: ScreenProps<'Article'>): ReactNode {
  const article = route.params;
  const { WebView } = useServices().views;
  const webViewRef = useRef<WebViewHandle>(null);
  const { page, updatePage, retryPage } = useArticlePage(article.url);

  // The header's arrow and Android's back button dispatch GO_BACK, which first steps through the
  // web view's history. Every other action closes the screen.
  usePreventRemove(page.canGoBack && !page.hasFailed, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') {
      webViewRef.current?.goBack();
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    <Screen
      isScrollable={page.hasFailed}
      header={<ArticleHeader article={article} page={page} onClose={() => navigation.pop()} />}
    >
      {page.hasFailed ? (
        <PageFailure onRetry={retryPage} />
      ) : (
        <>
          <WebView
            ref={webViewRef}
            url={article.url}
            accessibilityLabel={article.title}
            onProgress={progress => updatePage({ progress })}
            onNavigate={updatePage}
            onError={() => updatePage({ hasFailed: true })}
          />
          {page.progress < 1 && <PageProgress fraction={page.progress} />}
        </>
      )}
    </Screen>
  );
}
