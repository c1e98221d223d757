import type { OfferStatus as Status } from '@swapshelf/contracts/offer-lifecycle';
import type { Offer } from '@swapshelf/contracts/offers';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme';
import { useShownOffer } from './use-shown-offer';

const tones: Partial<Record<Status, Tone>> = { pending: 'warning', accepted: 'success' };

function timeLeft(expiresAt: string, now: Date) {
  const left = (unit: 'day' | 'hour' | 'minute') => dayjs(expiresAt).diff(now, unit, true);
  if (left('day') >= 1) return { unit: 'days', count: Math.round(left('day')) } as const;
  if (left('hour') >= 1) return { unit: 'hours', count: Math.round(left('hour')) } as const;
  return { unit: 'minutes', count: Math.ceil(left('minute')) } as const;
}

export function OfferStatus({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const { status, now } = useShownOffer(offer);
  const { unit, count } = timeLeft(offer.expiresAt, now);
  const label = t(`offers.status.${offer.dealStatus === 'completed' ? 'completed' : status}`);
  return (
    <Row wrap>
      <Badge label={label} tone={tones[status]} />
      {status === 'pending' && (
        <Text variant="small" color="muted">
          {t(`offers.left.${unit}`, { count })}
        </Text>
      )}
    </Row>
  );
}
