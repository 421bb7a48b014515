import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useStoreSelector } from '../../redux/hooks';
import { useUser } from '../account/useUser';

/** Shows a moderator's warning when it arrives, and at each app opening until it is acknowledged. */
export function useWarningDialog(): void {
  const { t } = useTranslation();
  const { callOperation } = useServices();
  const { showConfirmation } = useDialogs();
  const isForeground = useStoreSelector(state => state.runtime.isForeground);
  const reason = useUser().warning?.reason;

  useEffect(() => {
    if (reason !== undefined && isForeground) {
      showConfirmation({
        title: t('warning.title'),
        message: [t(`violations.${reason}`), t('warning.message')].join('\n\n'),
        confirmLabel: t('warning.acknowledge'),
        cancelLabel: t('warning.postpone'),
        onConfirm: () => callOperation('acknowledgeWarning', {}),
      });
    }
  }, [reason, isForeground, t, callOperation, showConfirmation]);
}
