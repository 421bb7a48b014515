import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function CrashScreen({ resetErrorBoundary }: { resetErrorBoundary(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isScrollable footer={<Button label={t('crash.action')} onPress={resetErrorBoundary} />}>
      <EmptyState
        icon="bulb-outline"
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
      />
    </Screen>
  );
}
