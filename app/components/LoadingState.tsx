import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { useIsOnline } from '../redux/hooks';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

interface LoadingStateProps {
  error?: unknown;
  /** Omit it for a live query, which retries by itself. */
  onRetry?(): void;
}

/** Takes the place of data that has not arrived: a spinner, the offline state or the error. */
export function LoadingState({ error, onRetry }: LoadingStateProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('errors.offline')}
        message={t('common.loadsWhenOnline')}
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={t('common.loadFailed')}
        message={onRetry ? getErrorMessage(error) : t('common.retrying')}
      >
        {onRetry && (
          <Button variant="secondary" size="compact" label={t('common.retry')} onPress={onRetry} />
        )}
      </EmptyState>
    );
  }
  return (
    <View style={styles.container}>
      <Spinner size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: 32 },
});
