import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../../domain/time';
import { useFormatters } from '../../context/AppearanceContext';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../AppText';

export function WaitingTime({ sinceMs }: { sinceMs: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const nowMs = useNow(MINUTE_MS);
  return (
    <AppText variant="small" color="textSecondary">
      {t('moderation.waiting', { duration: formatDuration(nowMs - sinceMs) })}
    </AppText>
  );
}
