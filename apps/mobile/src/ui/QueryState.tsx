import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '../i18n/errors';
import { useOnline } from '../platform/use-online';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { SkeletonRows } from './Skeleton';

export interface QueryLike<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface Props<Data> {
  query: QueryLike<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Draws the loading, offline or error state until a query has data. */
export function QueryState<Data>({ query, skeleton, children }: Props<Data>) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) {
    return (
      <EmptyState icon={WifiOff} title={t('ui.offline.title')} message={t('ui.offline.message')} />
    );
  }
  if (!query.error) return skeleton ?? <SkeletonRows />;
  return (
    <EmptyState
      icon={CloudAlert}
      title={t('ui.errors.title')}
      message={errorMessage(query.error)}
      action={{ label: t('ui.retry'), onPress: () => void query.refetch() }}
    />
  );
}

/** Says so when the data on screen could not be brought up to date. */
export function StaleNotice({ query }: { query: QueryLike<unknown> }) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (query.data === undefined) return null;
  if (!isOnline) return <Notice tone="warning" icon={WifiOff} message={t('ui.offline.stale')} />;
  if (!query.error) return null;
  return (
    <Notice
      tone="warning"
      message={errorMessage(query.error)}
      action={{ label: t('ui.retry'), onPress: () => void query.refetch() }}
    />
  );
}
