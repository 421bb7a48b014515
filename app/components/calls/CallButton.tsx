import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStartCall } from '../../hooks/calls/useStartCall';
import type { Partner } from '../../hooks/conversations/usePartner';
import { useIsOnline } from '../../redux/hooks';
import { IconButton } from '../IconButton';

interface CallButtonProps {
  conversationId: string;
  partner: Partner;
}

/** Offline it is grey, and stays pressable so that it can say why no call starts. */
export function CallButton({ conversationId, partner }: CallButtonProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const startCall = useStartCall({
    conversationId,
    partnerId: partner.id,
    partnerName: partner.name,
  });
  return (
    <IconButton
      icon={isOnline ? 'call' : 'call-outline'}
      color={isOnline ? 'primaryText' : 'textSecondary'}
      label={t('call.start', { name: partner.name })}
      onPress={startCall}
    />
  );
}
