import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BUBBLE_COLORS, type BubbleAuthor } from '../../../components/chat/Bubble';
import { Photo } from '../../../components/chat/Photo';
import { VoiceNote } from '../../../components/chat/VoiceNote';
import { useSession } from '../../../context/ServicesContext';
import type { ListedMessage } from '../../../hooks/conversations/useMessages';
import { createLocalSource, createRemoteSource } from '../../../services/media/mediaSource';
import { Correction } from './Correction';
import { MessageText } from './MessageText';

interface MessageContentProps {
  message: ListedMessage;
  author: BubbleAuthor;
  onLongPress(): void;
}

export function MessageContent({ message, author, onLongPress }: MessageContentProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();

  if (message.type === 'text' && !message.deleted) {
    return message.corrects_id === null ? (
      <MessageText body={message.body} author={author} />
    ) : (
      <Correction originalId={message.corrects_id} correctedText={message.body} author={author} />
    );
  }
  if (message.deleted || message.media_key === null) {
    return (
      <AppText color={BUBBLE_COLORS[author].detail} style={styles.missing}>
        {message.deleted ? t('message.removed') : t('message.unavailable')}
      </AppText>
    );
  }

  const content = message.outboxEntry?.content;
  const source =
    content && content.type !== 'text'
      ? createLocalSource(session, content.file.uri)
      : createRemoteSource(session, message.media_key);
  if (message.type === 'photo') {
    return <Photo source={source} onLongPress={onLongPress} />;
  }
  return (
    <VoiceNote
      source={source}
      durationS={message.duration_s ?? 0}
      waveform={message.waveform ?? ''}
      author={author}
    />
  );
}

const styles = StyleSheet.create({ missing: { fontStyle: 'italic' } });
