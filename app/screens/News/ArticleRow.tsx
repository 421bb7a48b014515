import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NewsArticle } from '../../../domain/documents/news';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../context/AppearanceContext';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface ArticleRowProps {
  article: NewsArticle;
  /** The first article of a group has a larger title and shows its description. */
  isFirst: boolean;
  nowMs: number;
}

export function ArticleRow({ article, isFirst, nowMs }: ArticleRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatListTime } = useFormatters();
  const { title, description, url, source } = article;
  const time = formatListTime(article.published_at, nowMs);
  const leanLabel = article.lean && t(`news.leans.${article.lean}`);

  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Article', { url, title, source })}
      style={[styles.row, !isFirst && styles.divider]}
    >
      <AppText variant={isFirst ? 'heading' : 'label'}>{title}</AppText>
      {isFirst && description !== '' && (
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
          {description}
        </AppText>
      )}
      <View style={styles.details}>
        <AppText variant="small" color="primaryText" isBold>
          {source}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {time}
        </AppText>
        {leanLabel !== null && (
          <View style={styles.lean}>
            <AppText variant="small" color="textSecondary">
              {leanLabel}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { gap: 6, paddingHorizontal: 16, paddingVertical: 12 },
  divider: { borderTopWidth: 2, borderTopColor: colors.surface },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  lean: {
    marginStart: 'auto',
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: 10,
    backgroundColor: colors.surface,
  },
}));
