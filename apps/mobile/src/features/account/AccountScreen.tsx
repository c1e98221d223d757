import { sitePages } from '@swapshelf/contracts/accounts';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { useSession } from '../../api/session';
import { BannerPrivacyRow } from '../../components/BannerPrivacyRow';
import { LanguagePicker } from '../../components/LanguagePicker';
import { requireSignIn } from '../../navigation/go';
import { isBeta } from '../../platform/beta';
import { Badge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { Panel } from '../../ui/Panel';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { space } from '../../ui/theme';
import { MemberPanels } from './MemberPanels';
import { SignOutButton } from './SignOutButton';
import { SitePageRows } from './SitePageRows';

export function AccountScreen() {
  const { t } = useTranslation();
  const status = useSession((session) => session.status);
  const me = useMe();

  return (
    <Screen
      title={t('accounts.account.title')}
      actions={
        isBeta && (
          <Stack justify="center" style={{ paddingRight: space.md }}>
            <Badge tone="ticket" label={t('accounts.account.beta')} />
          </Stack>
        )
      }
      onRefresh={status === 'signedIn' ? me.refetch : undefined}
    >
      {status === 'signedOut' ? (
        <EmptyState
          icon={UserRound}
          title={t('accounts.account.signedOutHeading')}
          message={t('accounts.account.signedOutIntro')}
          action={{
            label: t('accounts.signIn.title'),
            onPress: () => requireSignIn(() => undefined),
          }}
        />
      ) : (
        <QueryState query={me}>{(member) => <MemberPanels me={member} />}</QueryState>
      )}
      <Panel>
        <LanguagePicker />
      </Panel>
      <BannerPrivacyRow />
      <SitePageRows title={t('accounts.account.about')} pages={sitePages} />
      {status === 'signedIn' && <SignOutButton />}
    </Screen>
  );
}
