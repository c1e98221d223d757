import type { ThreadSummary } from '@swapshelf/contracts/messages';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useThreads } from '../../api/threads';
import { CopyCover } from '../../components/deal/CopyRow';
import { useTradeWords } from '../../components/deal/use-trade-words';
import { useFormat } from '../../i18n/format';
import { go } from '../../navigation/go';
import { CountBadge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ThreadCard } from './ThreadCard';

export function ThreadList() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useThreads()}
      keyOf={(thread) => thread.id}
      renderItem={(thread) => <ThreadRow thread={thread} />}
      empty={
        <EmptyState
          icon={MessageCircle}
          title={t('messages.emptyTitle')}
          message={t('messages.emptyBody')}
          action={{ label: t('offers.empty.sentAction'), onPress: () => go('Browse') }}
        />
      }
    />
  );
}

function ThreadRow({ thread }: { thread: ThreadSummary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useTradeWords();
  const { id, last, unreadCount } = thread;

  function preview() {
    if (!last) return '';
    if (last.kind !== 'text') return t(`messages.event.${last.kind}`);
    if (last.hidden) return t('messages.hidden');
    return last.mine ? t('messages.you', { text: last.body }) : last.body;
  }

  return (
    <ThreadCard
      threadId={id}
      title={words.name(thread.otherParty)}
      subtitle={thread.copy.title}
      leading={<CopyCover copy={thread.copy} width={48} />}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text variant="caption" color="muted">
            {last && format.age(last.createdAt)}
          </Text>
          {unreadCount > 0 && (
            <View accessible role="img" aria-label={t('messages.unread', { count: unreadCount })}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </Stack>
      }
    >
      <Text variant={unreadCount > 0 ? 'label' : 'small'} numberOfLines={1}>
        {preview()}
      </Text>
    </ThreadCard>
  );
}
