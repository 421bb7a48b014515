import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { LoadingState } from '../../components/LoadingState';
import { CaseOverview } from '../../components/safety/CaseOverview';
import { Screen } from '../../components/Screen';
import { useModerationQuery } from '../../hooks/safety/useModerationQuery';
import { useStopAudioOnBlur } from '../../hooks/useStopAudioOnBlur';
import type { ScreenProps } from '../../navigation/routes';
import { CaseActions } from './CaseActions';
import { ReportCard } from './ReportCard';

export function ModerationCaseScreen({ route }: ScreenProps<'ModerationCase'>): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useModerationQuery('getCase', { case_id: route.params.caseId });
  useStopAudioOnBlur();

  return (
    <Screen
      isScrollable
      isGrouped
      header={<Header title={t('moderation.caseTitle')} />}
      footer={data && <CaseActions summary={data.summary} reports={data.reports} />}
    >
      {data ? (
        <>
          <Card>
            <CaseOverview summary={data.summary} />
          </Card>
          {data.reports.map((report, index) => (
            <ReportCard
              key={report.id}
              report={report}
              isInitiallyExpanded={index === 0 && report.state === 'open'}
            />
          ))}
        </>
      ) : (
        <LoadingState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
