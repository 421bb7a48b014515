import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { DateLine } from '../../components/chat/DateLine';
import { LoadingState } from '../../components/LoadingState';
import { useModerationQuery } from '../../hooks/safety/useModerationQuery';
import { isSameLocalDay } from '../../i18n/formatters';
import { EvidenceMessage } from './EvidenceMessage';

export function EvidenceList({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useModerationQuery('listEvidence', { report_id: reportId });

  if (!data) {
    return <LoadingState error={error} onRetry={refetch} />;
  }
  if (data.messages.length === 0) {
    return <AppText color="textSecondary">{t('moderation.noMessages')}</AppText>;
  }
  return data.messages.map((message, index) => {
    const previous = data.messages[index - 1];
    const startsDay = !previous || !isSameLocalDay(previous.created_at, message.created_at);
    return (
      <Fragment key={message.id}>
        {startsDay && <DateLine timeMs={message.created_at} />}
        <EvidenceMessage reportId={reportId} message={message} />
      </Fragment>
    );
  });
}
