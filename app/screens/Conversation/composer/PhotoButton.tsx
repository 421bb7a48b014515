import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getAgeGroup } from '../../../../domain/age';
import { OperationError, requireProvider } from '../../../../domain/errors';
import { MEDIA_LIMITS } from '../../../../domain/media';
import { Button } from '../../../components/Button';
import { PhotoViewer } from '../../../components/chat/PhotoViewer';
import { IconButton } from '../../../components/IconButton';
import { useSession } from '../../../context/ServicesContext';
import { useUser } from '../../../hooks/account/useUser';
import { useIsAdultFriend } from '../../../hooks/conversations/useIsAdultFriend';
import { useErrorToast } from '../../../hooks/useErrorToast';
import type { LocalFile } from '../../../ports/storage';
import { runDetached } from '../../../services/async';
import type { SessionContext } from '../../../services/serviceContext';
import { enqueueMessage } from '../../../services/outbox/outboxActions';
import { useConversationScope } from '../ConversationContext';

async function pickPhoto({
  ports,
  mediaStore,
}: SessionContext): Promise<{ file: LocalFile; url: string } | null> {
  requireProvider(mediaStore);
  const file = await ports.photoPicker.pickPhoto();
  if (file && file.sizeBytes > MEDIA_LIMITS.photo.maxBytes) {
    await ports.files.deleteFile(file.uri);
    throw new OperationError('media_too_large');
  }
  return file && { file, url: await ports.files.resolveUrl(file.uri) };
}

/** Picks, previews and sends a photo to a friend. Hidden unless both are adults. */
export function PhotoButton({ partnerId }: { partnerId: string }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { id: conversationId } = useConversationScope();
  const isAdult = getAgeGroup(useUser().birthdate, session.ports.clock.now()) === 'adult';
  const isPartnerAdult = useIsAdultFriend(isAdult ? partnerId : null);
  const showError = useErrorToast();
  const picker = useMutation({ mutationFn: () => pickPhoto(session), onError: showError });
  const photo = picker.data;

  function sendPhoto(file: LocalFile): void {
    enqueueMessage(session, conversationId, { type: 'photo', file });
    picker.reset();
  }

  function discardPhoto(file: LocalFile): void {
    runDetached('deleteFile', session.ports.files.deleteFile(file.uri));
    picker.reset();
  }

  if (!isPartnerAdult) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="image-outline"
        size={48}
        label={t('photo.choose')}
        isLoading={picker.isPending}
        onPress={picker.mutate}
      />
      {photo && (
        <PhotoViewer url={photo.url} onClose={() => discardPhoto(photo.file)}>
          <Button icon="send" label={t('photo.send')} onPress={() => sendPhoto(photo.file)} />
        </PhotoViewer>
      )}
    </>
  );
}
