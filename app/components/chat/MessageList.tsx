import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useSession } from '../../context/ServicesContext';
import type { ListedMessage, MessagePaging } from '../../hooks/conversations/useMessages';
import { isSameLocalDay } from '../../i18n/formatters';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { DateLine } from './DateLine';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};
const JUMP_BUTTON_DISTANCE = 160;

interface MessageListProps {
  /** Oldest first. */
  messages: ListedMessage[];
  paging: MessagePaging;
  renderMessage(message: ListedMessage): ReactNode;
  /** Shown above the conversation's first message. */
  introduction?: ReactNode;
  /** Shown below the newest message. */
  footer?: ReactNode;
}

function getDistanceFromEnd({
  contentSize,
  contentOffset,
  layoutMeasurement,
}: NativeScrollEvent): number {
  return contentSize.height - contentOffset.y - layoutMeasurement.height;
}

export function MessageList({
  messages,
  paging,
  renderMessage,
  introduction,
  footer,
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const listRef = useRef<FlashListRef<ListedMessage>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const newestMessage = messages.at(-1);
  const newestOwnMessageId = newestMessage?.sender_id === userId ? newestMessage.id : null;

  function scrollToEnd(): void {
    listRef.current?.scrollToEnd({ animated: false });
  }

  // Keeps the newest message visible when the keyboard or the footer takes space from the list.
  function restoreEndPosition(): void {
    if (isAtEnd) {
      scrollToEnd();
    }
  }

  useEffect(() => {
    if (newestOwnMessageId !== null) {
      scrollToEnd();
    }
  }, [newestOwnMessageId]);

  return (
    <View style={styles.container} onLayout={restoreEndPosition}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={messages}
        keyExtractor={message => message.id}
        getItemType={message => message.type}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            {!isSameLocalDay(item.created_at, messages[index - 1]?.created_at ?? 0) && (
              <DateLine timeMs={item.created_at} />
            )}
            {renderMessage(item)}
          </View>
        )}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={paging.loadOlder}
        onStartReachedThreshold={0.5}
        onScroll={({ nativeEvent }) =>
          setIsAtEnd(getDistanceFromEnd(nativeEvent) < JUMP_BUTTON_DISTANCE)
        }
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.row}>
            {paging.hasOlder ? (
              <Button
                variant="text"
                size="compact"
                label={t('conversation.loadOlder')}
                isLoading={paging.isLoadingOlder}
                onPress={paging.loadOlder}
              />
            ) : (
              introduction
            )}
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer} onLayout={restoreEndPosition}>
            {footer}
          </View>
        }
      />
      {!isAtEnd && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="chevron-down"
            fill="primaryFill"
            color="onFill"
            label={t('conversation.jumpToLatest')}
            onPress={scrollToEnd}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: { paddingHorizontal: 16, paddingVertical: 3 },
  footer: { paddingHorizontal: 16, paddingBottom: 8 },
  jumpButton: { position: 'absolute', bottom: 12, alignSelf: 'center' },
});
