import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';

interface Group<Item> {
  title: string;
  data: Item[];
}

interface GroupedListProps<Item> {
  groups: Group<Item>[];
  header?: ReactElement;
  emptyState: ReactElement;
  getItemKey(item: Item): string;
  renderItem(item: Item): ReactElement;
}

/**
 * A virtualised list of cards under group titles. It is a SectionList, which renders a few rows in
 * each task. FlashList lays out every item and renders a screenful in one synchronous task.
 */
export function GroupedList<Item>({
  groups,
  header,
  emptyState,
  getItemKey,
  renderItem,
}: GroupedListProps<Item>): ReactNode {
  const sections = useMemo(
    () =>
      groups.filter(({ data }) => data.length > 0).map(group => ({ ...group, key: group.title })),
    [groups],
  );
  return (
    <SectionList<Item, Group<Item>>
      sections={sections}
      keyExtractor={getItemKey}
      renderItem={({ item }) => renderItem(item)}
      renderSectionHeader={({ section }) => (
        <AppText variant="label" role="heading" color="textSecondary" style={styles.title}>
          {section.title}
        </AppText>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      initialNumToRender={6}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={10}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 16 },
  title: { paddingHorizontal: 16, paddingTop: 16 },
});
