import { useIsFocused } from '@react-navigation/native';
import type { Thread } from '@swapshelf/contracts/messages';
import { focusManager } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef, useSyncExternalStore, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useOutbox } from '../../api/outbox';
import { useMarkRead, useMessages } from '../../api/threads';
import { useTradeWords } from '../../components/deal/use-trade-words';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { itemsOf } from '../../ui/PagedList';
import { QueryState, StaleNotice } from '../../ui/QueryState';
import { Stack } from '../../ui/Stack';
import { space } from '../../ui/theme';
import { OutgoingEntry } from './OutgoingEntry';
import { TimelineEntry } from './TimelineEntry';

const NEAR_THE_END = 120;

/** A thread counts as read only while it is on top and the app is in front. */
function useReadReceipt(thread: Thread, newestPosition: number | undefined) {
  const isAppInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isWatched = useIsFocused() && isAppInFront;
  const { mutate } = useMarkRead(thread.id);
  const { unreadCount } = thread;
  useEffect(() => {
    if (isWatched && unreadCount > 0 && newestPosition) mutate(newestPosition);
  }, [isWatched, unreadCount, newestPosition, mutate]);
}

/** Follows new entries and the keyboard, unless the reader has scrolled up to read. */
function useFollowEnd(writtenCount: number) {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const isAtEnd = useRef(true);
  const lastOffset = useRef(0);
  const follow = () => isAtEnd.current && ref.current?.scrollToEnd({ animated: false });
  useEffect(() => {
    if (writtenCount > 0) isAtEnd.current = true;
  }, [writtenCount]);

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const below = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // Content that grows also leaves room below, so only a move upwards counts as leaving.
    if (below < NEAR_THE_END) isAtEnd.current = true;
    else if (contentOffset.y < lastOffset.current) isAtEnd.current = false;
    lastOffset.current = contentOffset.y;
  };
  return { ref, onScroll, scrollEventThrottle: 50, onContentSizeChange: follow, onLayout: follow };
}

/** Messages, offers and what became of them, oldest first. */
export function Timeline({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const name = useTradeWords().name(thread.otherParty);
  const query = useMessages(thread.id);
  const entries = itemsOf(query).reverse();
  const outgoing = useOutbox().filter(
    ({ threadId, clientId }) =>
      threadId === thread.id && !entries.some((entry) => entry.clientId === clientId),
  );
  useReadReceipt(thread, entries.at(-1)?.position);

  return (
    <ScrollView
      {...useFollowEnd(outgoing.length)}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ minIndexForVisible: 1 }}
      contentContainerStyle={styles.content}
    >
      {query.hasNextPage && (
        <Button
          variant="plain"
          label={t('messages.earlier')}
          loading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
      <Stack role="log" aria-label={t('messages.title')} gap="sm">
        <QueryState query={query}>
          {() =>
            entries.map((entry) => <TimelineEntry key={entry.id} entry={entry} otherName={name} />)
          }
        </QueryState>
        {outgoing.map((message) => (
          <OutgoingEntry key={message.clientId} message={message} />
        ))}
      </Stack>
      {query.isSuccess && entries.length + outgoing.length === 0 && (
        <EmptyState
          icon={MessageCircle}
          title={t('messages.emptyTitle')}
          message={t('messages.start', { name })}
        />
      )}
      <StaleNotice query={query} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: space.lg, gap: space.sm } });
