import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/ToastHost';
import { useDialogs } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';

export function ConfirmedStep({ onRestart }: { onRestart(): void }): ReactNode {
  const { t } = useTranslation();
  const { callOperation } = useServices();
  const { showConfirmation } = useDialogs();

  function confirmRemoval(): void {
    showConfirmation({
      title: t('phone.removeTitle'),
      message: t('phone.removeMessage'),
      confirmLabel: t('phone.remove'),
      isDestructive: true,
      async onConfirm() {
        await callOperation('removePhoneNumber', {});
        showToast({ title: t('phone.removed') });
        onRestart();
      },
    });
  }

  return (
    <Screen isScrollable header={<Header title={t('phone.title')} />}>
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t('phone.confirmedTitle')}
        message={t('phone.introMessage')}
      />
      <Notice icon="lock-closed-outline" text={t('phone.storageNote')} />
      <Button variant="secondary" label={t('phone.useAnother')} onPress={onRestart} />
      <Button variant="dangerTint" label={t('phone.remove')} onPress={confirmRemoval} />
    </Screen>
  );
}
