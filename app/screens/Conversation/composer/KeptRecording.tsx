import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { VoiceNote } from '../../../components/chat/VoiceNote';
import { useSession } from '../../../context/ServicesContext';
import { updateDraft } from '../../../redux/slices/draftsSlice';
import type { VoiceContent } from '../../../redux/slices/outboxSlice';
import { runDetached } from '../../../services/async';
import { createLocalSource } from '../../../services/media/mediaSource';
import { sendVoiceNote } from '../../../services/voice/voiceRecorder';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { useConversationScope } from '../ConversationContext';

/** A recording that was interrupted, or that reached the time limit. */
export function KeptRecording({ recording }: { recording: VoiceContent }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const session = useSession();
  const { id: conversationId } = useConversationScope();

  function sendRecording(): void {
    void session.stopAudio();
    sendVoiceNote(session, conversationId, recording);
  }

  function discardRecording(): void {
    void session.stopAudio();
    session.store.dispatch(updateDraft({ conversationId, recording: null }));
    runDetached('deleteFile', session.ports.files.deleteFile(recording.file.uri));
  }

  return (
    <View style={styles.panel}>
      <AppText variant="label">{t('voice.kept')}</AppText>
      <VoiceNote
        source={createLocalSource(session, recording.file.uri)}
        durationS={recording.durationS}
        waveform={recording.waveform}
        author="partner"
      />
      <View style={styles.actions}>
        <Button
          variant="dangerTint"
          size="compact"
          label={t('common.discard')}
          onPress={discardRecording}
          style={styles.action}
        />
        <Button
          size="compact"
          label={t('common.send')}
          onPress={sendRecording}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: 10,
    padding: 16,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: 'row', gap: 10 },
  action: { flex: 1 },
}));
