import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CaseSummary, ModerationQueue } from '../../../domain/safety/moderationViews';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Notice } from '../../components/Notice';
import { CaseOverview } from '../../components/safety/CaseOverview';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/createThemedStyles';

// An urgent case that a refresh inserts at the top must be visible.
const SCROLL_ANCHORING = { disabled: true };

interface CaseListProps {
  queue: ModerationQueue;
  casesQuery: UseInfiniteQueryResult<CaseSummary[]>;
}

export function CaseList({ queue, casesQuery }: CaseListProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: cases, error, hasNextPage, isRefetchError, refetch, fetchNextPage } = casesQuery;

  if (!cases) {
    return <LoadingState error={error} onRetry={refetch} />;
  }
  return (
    <>
      {isRefetchError && (
        <Notice
          isBanner
          tone="warning"
          icon="alert-circle-outline"
          text={t('moderation.outdated')}
        />
      )}
      <FlashList
        data={cases}
        keyExtractor={summary => summary.id}
        renderItem={({ item }) => (
          <Touchable
            style={styles.row}
            onPress={() => navigation.navigate('ModerationCase', { caseId: item.id })}
          >
            <CaseOverview summary={item} />
          </Touchable>
        )}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onEndReached={() => hasNextPage && fetchNextPage()}
        ListFooterComponent={
          hasNextPage ? <LoadingState error={error} onRetry={fetchNextPage} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="shield-checkmark-outline"
            tone="success"
            title={t(`moderation.empty.${queue}`)}
            message={t(`moderation.emptyMessages.${queue}`)}
          />
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
