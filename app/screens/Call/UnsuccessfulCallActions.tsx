import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartCall } from '../../hooks/calls/useStartCall';
import { useErrorToast } from '../../hooks/useErrorToast';
import { usePermission } from '../../hooks/usePermission';
import type { DeviceCall } from '../../redux/slices/callSlice';
import { CallControl, CallControlRow } from './CallControl';

interface UnsuccessfulCallActionsProps {
  call: DeviceCall;
  onClose(): void;
}

export function UnsuccessfulCallActions({
  call: { conversationId, partnerId, partnerName },
  onClose,
}: UnsuccessfulCallActionsProps): ReactNode {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const microphone = usePermission('microphone');
  const startCall = useStartCall({ conversationId, partnerId, partnerName });
  return (
    <CallControlRow>
      <CallControl icon="close" label={t('common.close')} onPress={onClose} />
      {microphone.status === 'denied' ? (
        <CallControl
          icon="settings"
          label={t('common.openSettings')}
          onPress={() => microphone.openSettings().catch(showError)}
        />
      ) : (
        <CallControl variant="answer" label={t('call.callAgain')} onPress={startCall} />
      )}
    </CallControlRow>
  );
}
