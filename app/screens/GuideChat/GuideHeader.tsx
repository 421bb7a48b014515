import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GUIDE_DAILY_MESSAGE_LIMIT } from '../../../domain/guide/usage';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { HelpButton } from './HelpButton';

export function GuideHeader({ remainingCount }: { remainingCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Header
      title={
        <>
          <AppText variant="heading" role="heading">
            {t('guide.name')}
          </AppText>
          {remainingCount !== undefined && (
            <AppText variant="small" color="textSecondary">
              {t('guide.remaining', { count: remainingCount, limit: GUIDE_DAILY_MESSAGE_LIMIT })}
            </AppText>
          )}
        </>
      }
    >
      <HelpButton variant="text" />
    </Header>
  );
}
