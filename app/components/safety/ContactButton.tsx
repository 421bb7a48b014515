import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import { Button } from '../Button';

/** Opens a new e-mail to the operator. */
export function ContactButton(): ReactNode {
  const { t } = useTranslation();
  const { config, system } = useServices().ports;
  const showError = useErrorToast();
  return (
    <Button
      variant="secondary"
      icon="mail-outline"
      label={t('legal.contact')}
      onPress={() => system.openUrl(`mailto:${config.contactEmail}`).catch(showError)}
    />
  );
}
