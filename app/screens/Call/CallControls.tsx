import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useErrorToast } from '../../hooks/useErrorToast';
import type { DeviceCall } from '../../redux/slices/callSlice';
import { CallControl, CallControlRow } from './CallControl';

export function CallControls({ call }: { call: DeviceCall }): ReactNode {
  const { t } = useTranslation();
  const { calls } = useServices();
  const showError = useErrorToast();

  if (call.phase === 'incoming') {
    return (
      <CallControlRow>
        <CallControl variant="hangUp" label={t('call.decline')} onPress={calls.hangUpCall} />
        <CallControl
          variant="answer"
          label={t('call.answer')}
          onPress={() => calls.answerCall().catch(showError)}
        />
      </CallControlRow>
    );
  }

  const hasEnded = call.phase === 'ended';
  const isAudioDisabled = hasEnded || call.phase === 'starting';
  return (
    <CallControlRow>
      <CallControl
        icon={call.isMuted ? 'mic-off' : 'mic'}
        label={t('call.mute')}
        isChecked={call.isMuted}
        isDisabled={isAudioDisabled}
        onPress={() => calls.setMuted(!call.isMuted)}
      />
      <CallControl
        variant="hangUp"
        label={t('call.hangUp')}
        isDisabled={hasEnded}
        onPress={calls.hangUpCall}
      />
      <CallControl
        icon="volume-high"
        label={t('call.speaker')}
        isChecked={call.isSpeakerOn}
        // The system routes the audio of its own calls only.
        isDisabled={isAudioDisabled || !call.hasSystemScreen}
        onPress={() => calls.setSpeakerOn(!call.isSpeakerOn).catch(showError)}
      />
    </CallControlRow>
  );
}
