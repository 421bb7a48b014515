import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { OperationInput } from '../../../domain/operations';
import { showToast } from '../../components/ToastHost';
import { useDialogs } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';

const DECISIONS = {
  dismissReport: { textKey: 'dismiss', changedQuery: 'getCase', isDestructive: false },
  warnMember: { textKey: 'warn', changedQuery: 'getCase', isDestructive: false },
  suspendMember: { textKey: 'suspend', changedQuery: 'getCase', isDestructive: true },
  reinstateMember: { textKey: 'reinstate', changedQuery: 'getCase', isDestructive: false },
  removeMessage: { textKey: 'removeMessage', changedQuery: 'listEvidence', isDestructive: true },
} as const;

type ConfirmDecision = <Name extends keyof typeof DECISIONS>(
  name: Name,
  input: OperationInput<Name>,
) => void;

/** Returns a function that asks for confirmation, runs a moderator's operation and reloads its data. */
export function useDecisionConfirmation(): ConfirmDecision {
  const { t } = useTranslation();
  const { callOperation } = useServices();
  const { showConfirmation } = useDialogs();
  const queryClient = useQueryClient();

  return (name, input) => {
    const { textKey, changedQuery, isDestructive } = DECISIONS[name];

    async function applyDecision(): Promise<void> {
      try {
        await callOperation(name, input);
      } finally {
        // A refusal can mean that another moderator decided first, so it also reloads.
        void queryClient.invalidateQueries({ queryKey: ['listCases'] });
        await queryClient.invalidateQueries({ queryKey: [changedQuery] });
      }
      showToast({ title: t(`moderation.decisions.${textKey}.done`) });
    }

    showConfirmation({
      title: t(`moderation.decisions.${textKey}.title`),
      message: t(`moderation.decisions.${textKey}.message`),
      confirmLabel: t(`moderation.decisions.${textKey}.action`),
      isDestructive,
      onConfirm: applyDecision,
    });
  };
}
