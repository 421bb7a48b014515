import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BriefGroup } from '../../../domain/news/brief';
import type { NewsCategory } from '../../../domain/news/categories';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { ArticleRow } from './ArticleRow';

const CATEGORY_ICONS: Record<NewsCategory, IconName> = {
  general: 'earth',
  politics: 'megaphone',
  business: 'briefcase',
  technology: 'hardware-chip',
  health: 'fitness',
  nature: 'leaf',
  science: 'flask',
  sport: 'trophy',
  music: 'musical-notes',
  film: 'film',
  games: 'game-controller',
  books: 'book',
  food: 'restaurant',
  travel: 'airplane',
  art: 'color-palette',
};

export function ArticleGroup({ group, nowMs }: { group: BriefGroup; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const title = t(`news.categories.${group.category}`);
  const subtitle = group.interests.map(interest => t(`interests.${interest}`)).join(' · ');

  return (
    <View style={styles.group}>
      <View style={styles.header}>
        <IconCircle icon={CATEGORY_ICONS[group.category]} size={34} />
        <View style={styles.titles}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {subtitle !== '' && subtitle !== title && (
            <AppText variant="small" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
      </View>
      {group.articles.length === 0 ? (
        <Card>
          <AppText color="textSecondary">{t('news.emptyGroup')}</AppText>
        </Card>
      ) : (
        <Card style={styles.articles}>
          {group.articles.map((article, index) => (
            <ArticleRow key={article.url} article={article} isFirst={index === 0} nowMs={nowMs} />
          ))}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: { flex: 1 },
  articles: { gap: 0, padding: 0 },
});
