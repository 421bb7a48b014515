import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { useBlocks } from '../../hooks/safety/useBlocks';
import { BlockCard } from './BlockCard';

function BlockedList(): ReactNode {
  const { t } = useTranslation();
  const { data: blocks, hasFailed } = useBlocks();
  if (!blocks) {
    return <LoadingState error={hasFailed} />;
  }
  if (blocks.length === 0) {
    return (
      <EmptyState
        icon="ban-outline"
        title={t('blockedList.empty')}
        message={t('blockedList.emptyMessage')}
      />
    );
  }
  return (
    <FlashList
      data={blocks}
      keyExtractor={block => block.id}
      renderItem={({ item }) => <BlockCard block={item} />}
      contentContainerStyle={styles.list}
    />
  );
}

export function BlockedListScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isGrouped header={<Header title={t('blockedList.title')} />}>
      <BlockedList />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: 16 } });
