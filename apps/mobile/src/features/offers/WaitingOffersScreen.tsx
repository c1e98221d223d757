import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/screens';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { OfferList } from './OfferList';

export function WaitingOffersScreen({ params: { adId } }: ScreenProps<'WaitingOffers'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('offers.waiting.title')} scroll={false}>
      <OfferList
        filter={{ role: 'seller', show: 'pending', adId }}
        empty={
          <EmptyState
            icon={Inbox}
            title={t('offers.empty.waitingTitle')}
            message={t('offers.empty.waitingBody')}
          />
        }
      />
    </Screen>
  );
}
