import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { FunctionComponent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../api/session';
import { EmptyState } from '../ui/EmptyState';
import { onDemand } from '../ui/OnDemand';
import { InTab, Screen } from '../ui/Screen';
import { SkeletonRows } from '../ui/Skeleton';
import { routes } from './all-routes';
import { ScreenBoundary } from './ScreenBoundary';
import { tabNames } from './screens';

const components = Object.fromEntries(
  Object.entries(routes).map(([name, { load }]) => [
    name,
    onDemand(load as () => Promise<FunctionComponent<{ params?: object }>>, <Loading />),
  ]),
);

interface Props {
  route: { name: string; params?: object };
}

/** Loads a route's screen when it is first opened, and shows it to those who may see it. */
export function RouteScreen({ route }: Props) {
  return (
    <InTab value={tabNames.includes(route.name)}>
      <ScreenBoundary>
        <Guarded route={route} />
      </ScreenBoundary>
    </InTab>
  );
}

function Guarded({ route: { name, params } }: Props) {
  const { t } = useTranslation();
  const status = useSession((session) => session.status);
  const isModerator = useSession((session) => session.isModerator);
  const access = routes[name]?.access;

  if (access && status === 'loading') return <Loading />;
  if (access === 'moderator' && status === 'signedIn' && !isModerator) {
    return (
      <Screen title={t('ui.moderatorsOnly')}>
        <EmptyState icon={ShieldAlert} title={t('common.errors.moderatorsOnly')} />
      </Screen>
    );
  }
  const Content = components[access && status !== 'signedIn' ? 'SignIn' : name];
  return Content && <Content params={params} />;
}

function Loading() {
  const { t } = useTranslation();
  return (
    <Screen title={t('ui.appName')}>
      <SkeletonRows />
    </Screen>
  );
}
