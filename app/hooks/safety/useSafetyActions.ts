import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/ToastHost';
import { useDialogs } from '../../context/DialogContext';
import { useReportSheet } from '../../context/SafetyContext';
import { useServices } from '../../context/ServicesContext';
import type { Partner } from '../conversations/usePartner';

interface SafetyActions {
  showBlockConfirmation(): void;
  showReportSheet(): void;
}

/** Both actions hide the conversation, so both return to the tabs when they succeed. */
export function useSafetyActions(conversationId: string, partner: Partner): SafetyActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callOperation } = useServices();
  const { showConfirmation } = useDialogs();
  const openReportSheet = useReportSheet();
  const returnToTabs = (): void => navigation.dispatch(StackActions.popTo('Tabs'));

  async function blockPartner(): Promise<void> {
    await callOperation('blockMember', { conversation_id: conversationId });
    returnToTabs();
    showToast({ title: t('block.done') });
  }

  return {
    showBlockConfirmation: () =>
      showConfirmation({
        title: t('block.title', { name: partner.name }),
        message: t('block.message'),
        confirmLabel: t('block.action'),
        isDestructive: true,
        onConfirm: blockPartner,
      }),
    showReportSheet: () =>
      openReportSheet({ conversationId, partnerName: partner.name, onReported: returnToTabs }),
  };
}
