import type { Ad } from '@swapshelf/contracts/ads';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useAdDetail } from '../../api/ad-detail';
import { hasStatus } from '../../api/api-error';
import { useAdLabels } from '../../components/ad-labels';
import { AdPresentation } from '../../components/AdPresentation';
import { ShareButton } from '../../components/ShareButton';
import { useFormat } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/screens';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { QueryState, StaleNotice } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Skeleton, SkeletonRows } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/theme';
import { GoneAd } from './GoneAd';

export function AdScreen({ params: { id } }: ScreenProps<'Ad'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const query = useAdDetail(id);
  const ad = query.data;
  if (hasStatus(query.error, 400, 404)) return <GoneAd id={id} />;

  const skeleton = (
    <>
      <Skeleton height={260} />
      <SkeletonRows count={2} />
    </>
  );
  return (
    <Screen
      title={t('adDetail.title')}
      pageTitle={ad?.title}
      width={isWide ? 'wide' : 'narrow'}
      onRefresh={query.refetch}
      actions={ad && <ShareButton title={ad.title} path={`/ads/${ad.id}`} />}
    >
      <StaleNotice query={query} />
      <QueryState query={query} skeleton={skeleton}>
        {(loaded) => (
          <AdPresentation
            ad={loaded}
            twoColumns={isWide}
            viewer={loaded.isOwn ? 'seller' : 'buyer'}
            belowTerms={<Seller ad={loaded} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function Seller({ ad }: { ad: Ad }) {
  const { t } = useTranslation();
  const { date } = useFormat();
  return (
    <Panel title={t('adDetail.seller')} divided>
      <ListRow icon={UserRound} title={ad.seller.displayName} subtitle={useAdLabels().place(ad)}>
        <Text variant="small" color="muted">
          {t('adDetail.posted', { date: date(ad.createdAt) })}
        </Text>
      </ListRow>
    </Panel>
  );
}
