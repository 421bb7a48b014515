import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useOperation } from '../../hooks/useOperation';
import { Button } from '../Button';

interface PartnerProps {
  partnerId: string;
  name: string;
}

interface SizeProps {
  size: 'regular' | 'compact';
}

export function AddFriendButton({
  conversationId,
  size,
}: SizeProps & { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const sendRequest = useOperation('sendFriendRequest', { onError: useErrorToast() });
  return (
    <Button
      size={size}
      icon="person-add"
      label={t('friends.add')}
      isLoading={sendRequest.isPending}
      onPress={() => sendRequest.mutate({ conversation_id: conversationId })}
    />
  );
}

export function CancelRequestButton({
  partnerId,
  name,
  size,
}: PartnerProps & SizeProps): ReactNode {
  const { t } = useTranslation();
  const cancelRequest = useOperation('removeFriend', { onError: useErrorToast() });
  const isCompact = size === 'compact';
  return (
    <Button
      variant="secondary"
      size={size}
      label={isCompact ? t('common.cancel') : t('friends.cancelRequest')}
      accessibilityLabel={isCompact ? t('friends.cancelRequestTo', { name }) : undefined}
      isLoading={cancelRequest.isPending}
      onPress={() => cancelRequest.mutate({ user_id: partnerId })}
    />
  );
}

export function AnswerRequestButtons({ partnerId, name }: PartnerProps): ReactNode {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const acceptRequest = useOperation('acceptFriendRequest', { onError: showError });
  const declineRequest = useOperation('declineFriendRequest', { onError: showError });
  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        size="compact"
        label={t('friends.decline')}
        accessibilityLabel={t('friends.declineFrom', { name })}
        isLoading={declineRequest.isPending}
        isDisabled={acceptRequest.isPending}
        onPress={() => declineRequest.mutate({ user_id: partnerId })}
        style={styles.button}
      />
      <Button
        size="compact"
        label={t('friends.accept')}
        accessibilityLabel={t('friends.acceptFrom', { name })}
        isLoading={acceptRequest.isPending}
        isDisabled={declineRequest.isPending}
        onPress={() => acceptRequest.mutate({ user_id: partnerId })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 8 },
  button: { flexGrow: 1 },
});
