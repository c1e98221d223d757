import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useThread } from '../../api/threads';
import { useTradeWords } from '../../components/deal/use-trade-words';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { makeStyles, radius, space } from '../../ui/theme';
import { ThreadActions } from './ThreadActions';
import { ThreadReply, ThreadSubject } from './ThreadParts';
import { Timeline } from './Timeline';

/** On a wide window, the conversation beside the list that it was chosen from. */
export function ThreadPane({ id }: { id: string | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="region" aria-label={t('messages.title')} style={styles.pane}>
      {id ? (
        <OpenThread key={id} id={id} />
      ) : (
        <EmptyState
          icon={MessageCircle}
          title={t('messages.pane.title')}
          message={t('messages.pane.body')}
        />
      )}
    </View>
  );
}

function OpenThread({ id }: { id: string }) {
  const styles = useStyles();
  const words = useTradeWords();
  return (
    <QueryState query={useThread(id)}>
      {(thread) => (
        <>
          <Row gap="none" style={styles.header}>
            <Stack grow>
              <Text variant="heading">{words.name(thread.otherParty)}</Text>
            </Stack>
            <ThreadActions thread={thread} />
          </Row>
          <ThreadSubject thread={thread} />
          <Timeline thread={thread} />
          <View style={styles.reply}>
            <ThreadReply thread={thread} />
          </View>
        </>
      )}
    </QueryState>
  );
}

const useStyles = makeStyles((colors) => ({
  pane: {
    flex: 1,
    justifyContent: 'center',
    marginRight: space.lg,
    marginBottom: space.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  header: {
    minHeight: 52,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    backgroundColor: colors.surface,
  },
  reply: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
