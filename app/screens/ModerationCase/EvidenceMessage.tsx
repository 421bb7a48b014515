import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EvidenceView } from '../../../domain/safety/moderationViews';
import { AppText } from '../../components/AppText';
import { Bubble, BUBBLE_COLORS, type BubbleAuthor } from '../../components/chat/Bubble';
import { Photo } from '../../components/chat/Photo';
import { VoiceNote } from '../../components/chat/VoiceNote';
import { IconButton } from '../../components/IconButton';
import { useSession } from '../../context/ServicesContext';
import { useDecisionConfirmation } from '../../hooks/safety/useDecisionConfirmation';
import { createEvidenceSource } from '../../services/safety/evidenceSource';

interface EvidenceMessageProps {
  reportId: string;
  message: EvidenceView;
}

function EvidenceContent({
  reportId,
  message,
  author,
}: EvidenceMessageProps & { author: BubbleAuthor }): ReactNode {
  const { t } = useTranslation();
  const source = createEvidenceSource(useSession(), reportId, message.id);

  if (!message.has_media) {
    return (
      <AppText selectable color={BUBBLE_COLORS[author].text}>
        {message.body === '' ? t('message.unavailable') : message.body}
      </AppText>
    );
  }
  return message.type === 'photo' ? (
    <Photo source={source} />
  ) : (
    <VoiceNote
      source={source}
      durationS={message.duration_s ?? 0}
      waveform={message.waveform ?? ''}
      author={author}
    />
  );
}

/** Laid out as the reporter saw it, with the reported member on the partner's side. */
export function EvidenceMessage({ reportId, message }: EvidenceMessageProps): ReactNode {
  const { t } = useTranslation();
  const confirmDecision = useDecisionConfirmation();

  if (message.author === 'system') {
    return (
      <AppText variant="small" color="textSecondary" align="center">
        {message.event && t(`systemEvents.${message.event}`)}
      </AppText>
    );
  }
  const author = message.author === 'reporter' ? 'own' : 'partner';
  const detailColor = BUBBLE_COLORS[author].detail;
  return (
    <View style={[styles.row, author === 'own' && styles.reversed]}>
      <Bubble author={author} timeMs={message.created_at}>
        <AppText variant="small" color={detailColor} isBold>
          {t(`moderation.authors.${message.author}`)}
        </AppText>
        <EvidenceContent reportId={reportId} message={message} author={author} />
        {message.deleted && (
          <AppText variant="small" color={detailColor} style={styles.removed}>
            {t('message.removed')}
          </AppText>
        )}
      </Bubble>
      {!message.deleted && (
        <IconButton
          icon="trash-outline"
          color="textSecondary"
          label={t('moderation.decisions.removeMessage.action')}
          onPress={() =>
            confirmDecision('removeMessage', { report_id: reportId, evidence_id: message.id })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  reversed: { flexDirection: 'row-reverse' },
  removed: { fontStyle: 'italic' },
});
