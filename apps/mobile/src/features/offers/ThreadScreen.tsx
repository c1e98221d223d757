import { useTranslation } from 'react-i18next';
import { useThread } from '../../api/threads';
import { useTradeWords } from '../../components/deal/use-trade-words';
import type { ScreenProps } from '../../navigation/screens';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { ThreadActions } from './ThreadActions';
import { ThreadReply, ThreadSubject } from './ThreadParts';
import { Timeline } from './Timeline';

export function ThreadScreen({ params: { id } }: ScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const words = useTradeWords();
  const query = useThread(id);
  const thread = query.data;

  if (!thread) {
    return (
      <Screen title={t('messages.title')}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <Screen
      title={words.name(thread.otherParty)}
      scroll={false}
      actions={<ThreadActions thread={thread} />}
      top={<ThreadSubject thread={thread} />}
      footer={<ThreadReply thread={thread} />}
    >
      <Timeline thread={thread} />
    </Screen>
  );
}
