import { useTranslation } from 'react-i18next';
import { useDialogs } from '../context/DialogContext';
import { usePermission } from './usePermission';

interface MicrophonePermission {
  isGranted: boolean;
  /** Resolves to false after explaining a denial, with a link to the system settings. */
  requestMicrophone(): Promise<boolean>;
}

export function useMicrophonePermission(): MicrophonePermission {
  const { t } = useTranslation();
  const { showConfirmation } = useDialogs();
  const { status, requestPermission, openSettings } = usePermission('microphone');
  return {
    isGranted: status === 'granted',
    async requestMicrophone() {
      if ((await requestPermission()) === 'granted') {
        return true;
      }
      showConfirmation({
        title: t('microphone.deniedTitle'),
        message: t('microphone.deniedMessage'),
        confirmLabel: t('common.openSettings'),
        onConfirm: openSettings,
      });
      return false;
    },
  };
}
