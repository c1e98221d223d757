import { useTranslation } from 'react-i18next';
import { usePendingOfferCounts } from '../../api/offers';
import { go } from '../../navigation/go';
import { Button } from '../../ui/Button';

/** Points a seller to the offers on an ad that are still pending, if there are any. */
export function WaitingOffersButton({ adId }: { adId: string }) {
  const { t } = useTranslation();
  const count = usePendingOfferCounts()[adId];
  if (!count) return null;
  return (
    <Button
      variant="secondary"
      label={t('offers.waiting.see', { count })}
      onPress={() => go('WaitingOffers', { adId })}
    />
  );
}
