import type { AdStatus } from '@swapshelf/contracts/ad-lifecycle';
import type { AdStanding as Standing } from '@swapshelf/contracts/ads';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/format';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** Tells the owner whether buyers see an ad, and why not. */
export function AdStanding({ status, standing }: { status: AdStatus; standing: Standing }) {
  const { t } = useTranslation();
  const { date } = useFormat();
  const { expired, expiresAt, moderationReason: reason } = standing;

  if (status === 'hidden' || status === 'held') {
    const explanation = t(`ads.standing.${status}`);
    return (
      <Notice
        tone={status === 'hidden' ? 'danger' : 'warning'}
        title={reason ? explanation : undefined}
        message={reason ? t('ads.standing.reason', { reason }) : explanation}
      />
    );
  }
  if (status !== 'active' && status !== 'paused') return null;
  return (
    <Text variant="small" color={expired ? 'warning' : 'muted'}>
      {status === 'active'
        ? t('ads.standing.listedUntil', { date: date(expiresAt) })
        : t(expired ? 'ads.standing.expired' : 'ads.standing.paused')}
    </Text>
  );
}
