import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';

// A request that arrives at the top, or a new search result, must come into view.
const SCROLL_ANCHORING = { disabled: true };

interface GroupedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent'
> {
  groups: { title: string; items: Item[] }[];
  getItemKey(item: Item): string;
  renderItem(item: Item): ReactElement;
}

/** A virtualised list of cards under group titles. An empty group has no title. */
export function GroupedList<Item extends object>({
  groups,
  getItemKey,
  renderItem,
  ...listProps
}: GroupedListProps<Item>): ReactNode {
  const entries = useMemo(
    () => groups.flatMap(({ title, items }) => (items.length > 0 ? [title, ...items] : [])),
    [groups],
  );
  const renderEntry = useCallback(
    ({ item }: { item: string | Item }) =>
      typeof item === 'string' ? (
        <AppText variant="label" role="heading" color="textSecondary" style={styles.title}>
          {item}
        </AppText>
      ) : (
        renderItem(item)
      ),
    [renderItem],
  );
  return (
    <FlashList
      {...listProps}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={entry => (typeof entry === 'string' ? entry : getItemKey(entry))}
      getItemType={entry => typeof entry}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 16 },
  title: { paddingHorizontal: 16, paddingTop: 16 },
});
