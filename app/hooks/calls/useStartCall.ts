import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useStoreSelector } from '../../redux/hooks';
import { selectLiveCall, type CallPartner } from '../../redux/slices/callSlice';
import { assertCallsAvailable } from '../../services/calls/callController';
import { useErrorToast } from '../useErrorToast';
import { useMicrophonePermission } from '../useMicrophonePermission';
import { useCallSetup } from './useCallSetup';

/** Returns a function that calls `partner`, or explains what prevents it. */
export function useStartCall(partner: CallPartner): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const { showMenu } = useDialogs();
  const showError = useErrorToast();
  const { requestMicrophone } = useMicrophonePermission();
  const setup = useCallSetup();
  const liveConversationId = useStoreSelector(state => selectLiveCall(state)?.conversationId);

  function startCall(): void {
    services.calls.startCall(partner).catch(showError);
  }

  function offerSetup(): void {
    showMenu({
      title: t('call.setup.menuTitle'),
      actions: [
        { icon: 'settings-outline', label: t('call.setup.menuAction'), onPress: setup.showSetup },
        { icon: 'call-outline', label: t('call.setup.skip'), onPress: startCall },
      ],
    });
  }

  async function checkAndStartCall(): Promise<void> {
    assertCallsAvailable(services);
    if (!(await requestMicrophone())) {
      return;
    }
    if (setup.isRequired) {
      offerSetup();
    } else {
      startCall();
    }
  }

  return () => {
    if (liveConversationId === partner.conversationId) {
      navigation.navigate('Call', undefined, { pop: true });
    } else {
      checkAndStartCall().catch(showError);
    }
  };
}
