import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useCallSetup } from '../../hooks/calls/useCallSetup';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useMicrophonePermission } from '../../hooks/useMicrophonePermission';
import { usePermission } from '../../hooks/usePermission';
import { Button } from '../Button';
import { Notice } from '../Notice';

/** Asks ahead for what an incoming call needs, because a locked phone shows no permission prompt. */
export function CallSetupNotice(): ReactNode {
  const { t } = useTranslation();
  const { pushGateway } = useServices().ports;
  const microphone = usePermission('microphone');
  const { requestMicrophone } = useMicrophonePermission();
  const setup = useCallSetup();
  const showError = useErrorToast();

  async function setUpCalls(): Promise<void> {
    if ((await requestMicrophone()) && setup.isRequired) {
      setup.showSetup();
    }
  }

  if (!pushGateway || !(setup.isRequired || microphone.status === 'undetermined')) {
    return null;
  }
  return (
    <Notice icon="call-outline" text={t('call.setup.notice')}>
      <Button
        size="compact"
        label={t('call.setup.action')}
        accessibilityLabel={t('call.setup.menuAction')}
        onPress={() => setUpCalls().catch(showError)}
      />
    </Notice>
  );
}
