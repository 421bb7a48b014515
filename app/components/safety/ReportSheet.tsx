import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { REPORT_REASONS } from '../../../domain/documents/user';
import { reportStatementSchema } from '../../../domain/safety/fields';
import { EVIDENCE_MESSAGE_COUNT, REPORT_NOTE_MAX_LENGTH } from '../../../domain/safety/limits';
import { isBlank } from '../../../domain/text';
import { useDialogs } from '../../context/DialogContext';
import { useOperation } from '../../hooks/useOperation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Chip, ChipGroup } from '../Chip';
import { ErrorText } from '../ErrorText';
import { FormTextField } from '../FormTextField';
import { Notice } from '../Notice';
import { showToast } from '../ToastHost';
import { SheetFrame } from './SheetFrame';

export interface ReportTarget {
  conversationId: string;
  partnerName: string;
  onReported?(): void;
}

interface ReportSheetProps {
  target: ReportTarget;
  onClose(): void;
}

export function ReportSheet({ target, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showConfirmation } = useDialogs();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportStatementSchema),
    defaultValues: { note: '' },
  });
  const reason = useController({ control, name: 'reason' });
  const note = useWatch({ control, name: 'note' });
  const noteLength = countGraphemes(note);
  const report = useOperation('reportMember', {
    onSuccess() {
      onClose();
      target.onReported?.();
      showToast({ title: t('report.sent'), message: t('report.sentMessage') });
    },
  });
  const submitForm = handleSubmit(statement =>
    report.mutate({ ...statement, conversation_id: target.conversationId }),
  );

  function requestClose(): void {
    // The sheet stays open until the outcome is known, so that a failure is seen.
    if (report.isPending) {
      return;
    }
    if (isBlank(note)) {
      onClose();
      return;
    }
    showConfirmation({
      title: t('report.discardTitle'),
      message: t('report.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('discard.keepEditing'),
      isDestructive: true,
      onConfirm: onClose,
    });
  }

  return (
    <SheetFrame
      title={t('report.title', { name: target.partnerName })}
      canSwipeToClose={isBlank(note) && !report.isPending}
      onRequestClose={requestClose}
    >
      <AppText variant="label">{t('report.reason')}</AppText>
      <ChipGroup role="radiogroup" aria-label={t('report.reason')}>
        {REPORT_REASONS.map(option => (
          <Chip
            key={option}
            role="radio"
            label={t(`report.reasons.${option}`)}
            isSelected={reason.field.value === option}
            onPress={() => reason.field.onChange(option)}
          />
        ))}
      </ChipGroup>
      <ErrorText error={reason.fieldState.error?.message} />
      <FormTextField
        control={control}
        name="note"
        multiline
        Input={BottomSheetTextInput}
        label={t('report.note')}
        hint={t('common.usage', { used: noteLength, limit: REPORT_NOTE_MAX_LENGTH })}
        hintColor={noteLength > REPORT_NOTE_MAX_LENGTH ? 'dangerText' : 'textSecondary'}
      />
      <Notice
        icon="shield-checkmark-outline"
        text={t('report.disclosure', { messageCount: EVIDENCE_MESSAGE_COUNT })}
      />
      <ErrorText error={report.error} />
      <Button
        variant="danger"
        label={t('report.send')}
        isLoading={report.isPending}
        onPress={submitForm}
      />
    </SheetFrame>
  );
}
