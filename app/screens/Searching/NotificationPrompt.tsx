import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useServices } from '../../context/ServicesContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import { usePermission } from '../../hooks/usePermission';

/** Offers the system's notification prompt at the moment when its purpose is clear. */
export function NotificationPrompt(): ReactNode {
  const { t } = useTranslation();
  const { pushGateway } = useServices().ports;
  const { status, requestPermission } = usePermission('notifications');
  const showError = useErrorToast();
  if (!pushGateway || status !== 'undetermined') {
    return null;
  }
  return (
    <Button
      variant="secondary"
      size="compact"
      icon="notifications-outline"
      label={t('search.notifyMe')}
      onPress={() => requestPermission().catch(showError)}
    />
  );
}
