import type { Ad } from '@swapshelf/contracts/ads';
import { offerTypesFor } from '@swapshelf/contracts/offer-terms';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { useOffers } from '../api/offers';
import { useOpenThread } from '../api/threads';
import { go, requireSignIn } from '../navigation/go';
import { Button } from '../ui/Button';
import { Row, Stack } from '../ui/Stack';
import { useTradeWords } from './deal/use-trade-words';

/** What someone other than its seller can do about an ad: buy, propose, or ask. */
export function AdBuyerActions({ ad }: { ad: Ad }) {
  const { t } = useTranslation();
  const words = useTradeWords();
  const openThread = useOpenThread();
  const latest = useOffers({ role: 'buyer', show: 'current', adId: ad.id }).data?.pages[0]
    ?.items[0];

  if (latest?.status === 'pending' || latest?.status === 'accepted') {
    return (
      <Button
        label={t(latest.dealId ? 'offers.buyer.viewDeal' : 'offers.buyer.viewOffer')}
        onPress={() => go('Thread', { id: latest.threadId })}
      />
    );
  }
  if (ad.status !== 'active') return null;

  const ask = () =>
    requireSignIn(() => openThread.mutate(ad.id, { onSuccess: ({ id }) => go('Thread', { id }) }));

  const [main, ...others] = offerTypesFor(ad).map((type, index) => (
    <Button
      key={type}
      variant={index === 0 ? 'primary' : 'secondary'}
      grow
      compact
      label={t(`offers.buyer.${type}`, { price: words.money(ad.priceCents ?? 0) })}
      onPress={() => requireSignIn(() => go('OfferSheet', { adId: ad.id, type }))}
    />
  ));
  const askButton = (
    <Button
      variant="secondary"
      compact
      icon={MessageCircle}
      label={t('offers.buyer.ask')}
      loading={openThread.isPending}
      onPress={ask}
    />
  );

  return (
    <Stack gap="sm">
      {others.length > 0 && <Row>{main}</Row>}
      <Row wrap align="stretch">
        {askButton}
        {others.length > 0 ? others : main}
      </Row>
    </Stack>
  );
}
