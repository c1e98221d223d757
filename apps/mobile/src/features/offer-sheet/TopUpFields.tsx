import type { Ad } from '@swapshelf/contracts/ads';
import { topUpFor } from '@swapshelf/contracts/offer-terms';
import type { TradeRole } from '@swapshelf/contracts/offers';
import { useTranslation } from 'react-i18next';
import { MoneyField } from '../../components/MoneyField';
import { TopUpSuggestion } from '../../components/TopUpSuggestion';
import { useFormat } from '../../i18n/format';
import { RadioGroup } from '../../ui/RadioGroup';
import { type FieldsProps, topUpFields } from './offer-draft';

const ways = ['none', 'pay', 'receive'] as const;

export function TopUpFields({
  ad,
  role,
  draft,
  errors,
  onChange,
}: FieldsProps & { ad: Ad; role: TradeRole }) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { offeredGameId: gameId, offeredPlatformId: platformId } = draft;
  return (
    <>
      <RadioGroup
        layout="chips"
        label={t('offers.sheet.topUp')}
        options={ways.map((value) => ({ value, label: t(`offers.sheet.topUpWay.${value}`) }))}
        value={draft.topUpWay}
        onChange={(topUpWay) => onChange({ topUpWay })}
      />
      {draft.topUpWay !== 'none' && (
        <MoneyField
          label={t('offers.sheet.topUpAmount')}
          value={draft.topUp}
          error={errors.topUpAmountCents}
          onChangeText={(topUp) => onChange({ topUp })}
        />
      )}
      {role === 'buyer' && !!gameId && platformId && (
        <TopUpSuggestion
          offered={{ gameId, platformId }}
          wanted={{ gameId: ad.gameId, platformId: ad.platformId }}
          onUse={({ amountCents: topUpAmountCents, payer: topUpPayer }) =>
            onChange(topUpFields(topUpFor(role, { topUpAmountCents, topUpPayer }), locale))
          }
        />
      )}
    </>
  );
}
