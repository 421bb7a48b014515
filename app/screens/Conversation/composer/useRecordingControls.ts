import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ToastHost';
import { useSession } from '../../../context/ServicesContext';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useMicrophonePermission } from '../../../hooks/useMicrophonePermission';
import { useStoreSelector } from '../../../redux/hooks';
import type { RecordingAction } from '../../../services/voice/voiceRecorder';
import { useConversationScope } from '../ConversationContext';

const MAX_TAP_MS = 350;

export interface RecordingControls {
  isRecording: boolean;
  /** True while a finger is on the button. Otherwise a recording runs until the next tap. */
  isHeld: boolean;
  beginPress(): void;
  /** `action` applies to a hold. A tap toggles the recording instead. */
  endPress(action: RecordingAction): void;
  toggleRecording(): void;
  stopRecording(action: RecordingAction): void;
}

export function useRecordingControls(): RecordingControls {
  const { t } = useTranslation();
  const { voiceRecorder, ports } = useSession();
  const { id: conversationId } = useConversationScope();
  const { isGranted, requestMicrophone } = useMicrophonePermission();
  const showError = useErrorToast();
  const isRecording = useStoreSelector(
    ({ voice }) => voice.recording?.conversationId === conversationId,
  );
  const [isHeld, setIsHeld] = useState(false);
  // Null unless the current press started the recording.
  const pressStartedAt = useRef<number | null>(null);

  // The system prompt interrupts the press, so a first press only asks for the permission.
  function startRecording(): void {
    (isGranted ? voiceRecorder.startRecording(conversationId) : requestMicrophone()).catch(
      showError,
    );
  }

  function stopRecording(action: RecordingAction): void {
    voiceRecorder.stopRecording(action).then(({ isTooShort }) => {
      if (isTooShort && action === 'send') {
        showToast({ title: t('voice.tooShort'), icon: 'mic', tone: 'warning' });
      }
    }, showError);
  }

  return {
    isRecording,
    isHeld,
    stopRecording,
    toggleRecording: () => (isRecording ? stopRecording('send') : startRecording()),
    beginPress() {
      pressStartedAt.current = isRecording ? null : ports.clock.now();
      if (!isRecording) {
        setIsHeld(true);
        startRecording();
      }
    },
    endPress(action) {
      setIsHeld(false);
      const isStartingTap =
        pressStartedAt.current !== null && ports.clock.now() - pressStartedAt.current < MAX_TAP_MS;
      if (!isStartingTap || action !== 'send') {
        stopRecording(action);
      }
    },
  };
}
