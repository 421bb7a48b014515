import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useErrorToast } from '../useErrorToast';

/** Returns a function that opens the system share sheet with the invite text. */
export function useInvite(): () => void {
  const { t } = useTranslation();
  const { system, config } = useServices().ports;
  const showError = useErrorToast();
  return useCallback(() => {
    system.shareText(t('contacts.inviteText', { url: config.inviteUrl })).catch(showError);
  }, [system, config, t, showError]);
}
