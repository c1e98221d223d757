import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { useUnread } from '../../api/unread';
import { go } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/screens';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { OfferList } from './OfferList';
import { ThreadList } from './ThreadList';

const tabs = ['received', 'sent', 'messages'] as const;

export function OffersScreen({ params }: ScreenProps<'Offers'>) {
  const { t } = useTranslation();
  const unread = useUnread();
  const tab = tabs.find((name) => name === params?.tab) ?? 'received';
  return (
    <Screen
      title={t('offers.title')}
      scroll={false}
      top={
        <Segmented
          label={t('offers.tabs.label')}
          options={tabs.map((value) => ({
            value,
            label: t(`offers.tabs.${value}`),
            count: unread[value],
          }))}
          value={tab}
          onChange={(chosen) => go('Offers', { tab: chosen })}
        />
      }
    >
      {tab === 'messages' ? (
        <ThreadList />
      ) : (
        <OfferList
          key={tab}
          filter={{ role: tab === 'sent' ? 'buyer' : 'seller', show: 'current' }}
          empty={
            <EmptyState
              icon={tab === 'sent' ? Send : Inbox}
              title={t(`offers.empty.${tab}Title`)}
              message={t(`offers.empty.${tab}Body`)}
              action={{
                label: t(`offers.empty.${tab}Action`),
                onPress: () => (tab === 'sent' ? go('Browse') : go('Sell')),
              }}
            />
          }
        />
      )}
    </Screen>
  );
}
