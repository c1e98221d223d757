import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { useBlockedMembers } from '../../api/blocks';
import { UnblockButton } from '../../components/BlockButton';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { PagedList } from '../../ui/PagedList';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';

export function BlockedMembersScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('accounts.blocks.title')} scroll={false}>
      <PagedList
        query={useBlockedMembers()}
        keyOf={({ id }) => id}
        renderItem={({ id, displayName, town }) => {
          const name = displayName ?? t('accounts.deletedUser');
          return (
            <Panel divided>
              <ListRow
                title={name}
                subtitle={town ?? undefined}
                trailing={<UnblockButton memberId={id} name={name} />}
              />
            </Panel>
          );
        }}
        empty={
          <EmptyState
            icon={Ban}
            title={t('accounts.blocks.empty')}
            message={t('accounts.blocks.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
