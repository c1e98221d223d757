import type { MemberSummary } from '@swapshelf/contracts/accounts';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useTranslation } from 'react-i18next';
import { useAuditLog } from '../../api/moderation';
import { dotted } from '../../components/ad-labels';
import { useFormat } from '../../i18n/format';
import { go } from '../../navigation/go';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { PagedList } from '../../ui/PagedList';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const { dateTime } = useFormat();
  const nameOf = (member: MemberSummary | null) => member?.displayName ?? t('accounts.deletedUser');

  return (
    <Screen title={t('moderation.log.title')} scroll={false}>
      <PagedList
        query={useAuditLog()}
        keyOf={({ id }) => id}
        renderItem={({ action, moderator, subject, targetType, targetId, reason, createdAt }) => (
          <Panel divided>
            <ListRow
              title={t(`moderation.log.${action}`, {
                moderator: nameOf(moderator),
                subject: nameOf(subject),
              })}
              subtitle={dotted(
                targetType && t(`moderation.queue.target.${targetType}`),
                dateTime(createdAt),
              )}
              onPress={
                targetType === 'ad' && targetId ? () => go('Ad', { id: targetId }) : undefined
              }
            >
              {!!reason && <Text>{reason}</Text>}
            </ListRow>
          </Panel>
        )}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t('moderation.log.empty')}
            message={t('moderation.log.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
