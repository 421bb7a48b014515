import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useStoreSelector } from '../../redux/hooks';

interface CallSetup {
  /** True while the system's call screen is disabled. Checked again on return from its settings. */
  isRequired: boolean;
  /** Explains the system's steps, then opens them. */
  showSetup(): void;
}

export function useCallSetup(): CallSetup {
  const { t } = useTranslation();
  const { showConfirmation } = useDialogs();
  const { systemScreen } = useServices().ports.calls;
  const isForeground = useStoreSelector(state => state.runtime.isForeground);
  const { data: isEnabled, refetch } = useQuery({
    queryKey: ['systemCallScreen'],
    queryFn: () => systemScreen.isEnabled(),
    enabled: isForeground,
    staleTime: 0,
  });

  return {
    isRequired: isEnabled === false,
    showSetup: () =>
      showConfirmation({
        title: t('call.setup.title'),
        message: t('call.setup.message'),
        confirmLabel: t('common.continue'),
        async onConfirm() {
          await systemScreen.openSetup();
          await refetch();
        },
      }),
  };
}
