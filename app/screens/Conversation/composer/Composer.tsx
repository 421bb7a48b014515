import { useEffect, useRef, type ReactNode } from 'react';
import type { TextInputInstance } from 'react-native';
import { ComposerBar, MessageInput, SendButton } from '../../../components/chat/MessageInput';
import { useStoreSelector } from '../../../redux/hooks';
import { selectDraft } from '../../../redux/slices/draftsSlice';
import { useConversationScope } from '../ConversationContext';
import { DraftReference } from './DraftReference';
import { KeptRecording } from './KeptRecording';
import { PhotoButton } from './PhotoButton';
import { RecordButton } from './RecordButton';
import { RecordingStatus } from './RecordingStatus';
import { useRecordingControls } from './useRecordingControls';
import { useTextDraft } from './useTextDraft';

export function Composer(): ReactNode {
  const { id, partner, isFriend } = useConversationScope();
  const draft = useStoreSelector(state => selectDraft(state, id));
  const { text, changeText, sendText } = useTextDraft(draft);
  const recording = useRecordingControls();
  const inputRef = useRef<TextInputInstance>(null);
  const referencedId = draft.correction?.messageId ?? draft.replyToId;

  useEffect(() => {
    if (referencedId !== null) {
      inputRef.current?.focus();
    }
  }, [referencedId]);

  if (draft.recording) {
    return <KeptRecording recording={draft.recording} />;
  }
  return (
    <>
      {referencedId !== null && (
        <DraftReference messageId={referencedId} isCorrection={draft.correction !== null} />
      )}
      <ComposerBar text={text}>
        {recording.isRecording ? (
          <RecordingStatus controls={recording} />
        ) : (
          <>
            {isFriend && partner.id !== null && <PhotoButton partnerId={partner.id} />}
            <MessageInput ref={inputRef} text={text} onChangeText={changeText} />
          </>
        )}
        {text === '' && !draft.correction ? (
          <RecordButton controls={recording} />
        ) : (
          <SendButton text={text} onPress={sendText} />
        )}
      </ComposerBar>
    </>
  );
}
