import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';

/** Returns a function that asks for confirmation, naming any unsent messages, then signs out. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const { sessions, store } = useServices();
  const { showConfirmation } = useDialogs();
  return () => {
    const unsentCount = store.getState().outbox.length;
    showConfirmation({
      title: t('signOut.title'),
      message:
        unsentCount > 0
          ? t('signOut.unsentMessages', { count: unsentCount })
          : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
      onConfirm: sessions.signOut,
    });
  };
}
