import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Brief } from '../../../domain/news/brief';
import { MINUTE_MS } from '../../../domain/time';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../context/AppearanceContext';
import { useNow } from '../../hooks/useNow';
import { isSameLocalDay } from '../../i18n/formatters';
import { ArticleGroup } from './ArticleGroup';

export function BriefContent({ brief: { groups, updatedAt } }: { brief: Brief }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const nowMs = useNow(MINUTE_MS);
  const isFromToday = isSameLocalDay(updatedAt, nowMs);
  const time = formatTime(updatedAt);

  return (
    <>
      <View style={styles.introduction}>
        <View style={styles.titleLine}>
          <AppText isBold>{t(isFromToday ? 'news.todaysBrief' : 'news.latestBrief')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {isFromToday
              ? t('news.updatedToday', { time })
              : t('news.updatedEarlier', { day: formatDay(updatedAt, nowMs), time })}
          </AppText>
        </View>
        <Notice icon="swap-horizontal" text={t('news.balanceNote')} />
      </View>
      {groups.map(group => (
        <ArticleGroup key={group.category} group={group} nowMs={nowMs} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 10 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
