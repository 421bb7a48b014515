import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../context/DialogContext';

/** Asks before the screen is closed with unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showConfirmation } = useDialogs();
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    showConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('discard.keepEditing'),
      isDestructive: true,
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
