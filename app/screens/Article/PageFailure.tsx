import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { useIsOnline } from '../../redux/hooks';

export function PageFailure({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t('common.loadFailed')}
      message={t('article.loadFailed')}
    >
      <Button variant="secondary" size="compact" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
