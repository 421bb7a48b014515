import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ErrorText } from '../ErrorText';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** If it returns a promise, the dialog waits for it, and stays open to show a rejection. */
  onConfirm(): unknown;
}

export function ConfirmationDialog({
  confirmation,
  onClose,
}: {
  confirmation: Confirmation;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const confirm = useMutation({
    mutationFn: async () => confirmation.onConfirm(),
    onSuccess: onClose,
  });
  return (
    <>
      <ScrollView>
        <AppText color="textSecondary" align="center">
          {confirmation.message}
        </AppText>
      </ScrollView>
      <ErrorText error={confirm.error} />
      <Button
        variant={confirmation.isDestructive ? 'danger' : 'primary'}
        label={confirmation.confirmLabel}
        isLoading={confirm.isPending}
        onPress={() => confirm.mutate()}
      />
      <Button
        variant="text"
        size="compact"
        label={confirmation.cancelLabel ?? t('common.cancel')}
        onPress={onClose}
      />
    </>
  );
}
