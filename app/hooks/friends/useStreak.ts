import { useTranslation } from 'react-i18next';
import type { Friendship } from '../../../domain/documents/friendship';
import {
  getStreakDeadline,
  getStreakSide,
  getStreakStatus,
  type StreakStatus,
} from '../../../domain/streak';
import { useFormatters } from '../../context/AppearanceContext';
import { useSession } from '../../context/ServicesContext';
import { isSameLocalDay } from '../../i18n/formatters';
import { usePartner } from '../conversations/usePartner';

interface StreakSummary extends StreakStatus {
  /** "4-day streak" */
  title: string;
  /** Whose message the day still needs, and by what local time. */
  detail: string;
}

interface StreakDeadline {
  /** Selects the translations for a deadline on the current or on the next local day. */
  dueKey: 'dueToday' | 'dueTomorrow';
  time: string;
}

/** The end of the current UTC day, in local time. */
export function useStreakDeadline(nowMs: number): StreakDeadline {
  const { formatTime } = useFormatters();
  const deadlineMs = getStreakDeadline(nowMs);
  return {
    dueKey: isSameLocalDay(deadlineMs, nowMs) ? 'dueToday' : 'dueTomorrow',
    time: formatTime(deadlineMs),
  };
}

export function useStreak(friendship: Friendship, nowMs: number): StreakSummary {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { name } = usePartner(friendship);
  const status = getStreakStatus(friendship, getStreakSide(friendship, userId), nowMs);
  const { dueKey, time } = useStreakDeadline(nowMs);
  return {
    ...status,
    title: t('streak.days', { count: status.dayCount }),
    detail:
      status.waitingFor === 'nobody'
        ? t('streak.complete')
        : t(`streak.${dueKey}.${status.waitingFor}`, { name, time }),
  };
}
