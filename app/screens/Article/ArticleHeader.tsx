import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../context/ServicesContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import type { StackRoutes } from '../../navigation/routes';
import { getHostname } from './getHostname';
import type { PageState } from './useArticlePage';

interface ArticleHeaderProps {
  article: StackRoutes['Article'];
  page: PageState;
  onClose(): void;
}

export function ArticleHeader({ article, page, onClose }: ArticleHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { system, device } = useServices().ports;
  const showErrorToast = useErrorToast();
  // A followed link can lead to another site, which must not appear under the publisher's name.
  const isOnArticle = !page.canGoBack;
  const sharedText = isOnArticle ? `${article.title}\n${article.url}` : page.url;

  return (
    <Header
      title={
        <>
          {isOnArticle && (
            <AppText isBold role="heading" numberOfLines={1}>
              {article.source}
            </AppText>
          )}
          <AppText variant="small" color="textSecondary" numberOfLines={1} ellipsizeMode="head">
            {getHostname(page.url)}
          </AppText>
        </>
      }
    >
      <IconButton
        icon="compass-outline"
        label={t('article.openInBrowser')}
        onPress={() => system.openUrl(page.url).catch(showErrorToast)}
      />
      <IconButton
        icon={device.platform === 'ios' ? 'share-outline' : 'share-social-outline'}
        label={t('article.share')}
        onPress={() => system.shareText(sharedText).catch(showErrorToast)}
      />
      {!isOnArticle && (
        <IconButton icon="close" color="text" label={t('common.close')} onPress={onClose} />
      )}
    </Header>
  );
}
