import type { Thread } from '@swapshelf/contracts/messages';
import Handshake from 'lucide-react-native/icons/handshake';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useThread } from '../../api/threads';
import { CopyRow } from '../../components/deal/CopyRow';
import { useTradeWords } from '../../components/deal/use-trade-words';
import { go } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/screens';
import { IconButton } from '../../ui/IconButton';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { makeStyles, space } from '../../ui/theme';
import { Composer } from './Composer';
import { Timeline } from './Timeline';

export function ThreadScreen({ params: { id } }: ScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const styles = useStyles();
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
      actions={<Shortcuts thread={thread} />}
      top={
        <View style={styles.subject}>
          <CopyRow copy={thread.copy} />
        </View>
      }
      footer={
        thread.canWrite ? (
          <Composer threadId={id} />
        ) : (
          <Text color="muted" center>
            {t('messages.closed')}
          </Text>
        )
      }
    >
      <Timeline thread={thread} />
    </Screen>
  );
}

function Shortcuts({ thread: { otherParty, latestOffer } }: { thread: Thread }) {
  const { t } = useTranslation();
  const dealId = latestOffer?.status === 'accepted' && latestOffer.dealId;
  return (
    <>
      {dealId && (
        <IconButton
          icon={Handshake}
          label={t('offers.deal.details')}
          onPress={() => go('Deal', { id: dealId })}
        />
      )}
      {!!otherParty.displayName && (
        <IconButton
          icon={UserRound}
          label={t('messages.viewMember', { name: otherParty.displayName })}
          onPress={() => go('Member', { id: otherParty.id })}
        />
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  subject: {
    paddingHorizontal: space.lg,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
