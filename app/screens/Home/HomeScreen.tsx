import { FlashList } from '@shopify/flash-list';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MINUTE_MS } from '../../../domain/time';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { StreakRow } from '../../components/friends/StreakRow';
import { TabHeader } from '../../components/Header';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { useConversationList } from '../../hooks/conversations/useConversationList';
import { useNow } from '../../hooks/useNow';
import { ConversationRow } from './ConversationRow';
import { SearchPanel } from './SearchPanel';

// A conversation that moves to the top must not drag the scroll position with it.
const SCROLL_ANCHORING = { disabled: true };

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { items, hasFailed, hasMore, loadMore } = useConversationList();
  const nowMs = useNow(MINUTE_MS);
  const isEmpty = items?.length === 0;

  // An empty list never reaches its end, so a page of hidden conversations would stop the paging.
  useEffect(() => {
    if (isEmpty) {
      loadMore();
    }
  }, [isEmpty, loadMore]);

  return (
    <Screen header={<TabHeader hasMark title={t('common.appName')} />}>
      <FlashList
        data={items}
        keyExtractor={item => item.conversation.id}
        renderItem={({ item }) => <ConversationRow {...item} nowMs={nowMs} />}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onEndReached={loadMore}
        ListHeaderComponent={
          <>
            <SearchPanel />
            <StreakRow />
            {items && !isEmpty && (
              <AppText variant="heading" role="heading" style={styles.listTitle}>
                {t('home.conversations')}
              </AppText>
            )}
          </>
        }
        ListEmptyComponent={
          isEmpty && !hasMore ? (
            <EmptyState icon="chatbubbles-outline" title={t('home.empty')} />
          ) : (
            <LoadingState error={hasFailed} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listTitle: { paddingHorizontal: 16, paddingBottom: 4 } });
