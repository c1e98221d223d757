import type { Handover, Party } from '@swapshelf/contracts/deals';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format';
import { useAdLabels } from '../ad-labels';

/** The phrases that offers, threads and deals share. */
export function useTradeWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const money = (cents: number) => format.money(Math.abs(cents));
  return {
    money,
    name: (party: Party | undefined) => party?.displayName ?? t('accounts.deletedUser'),
    copy: useAdLabels().copy,
    /** `owedCents` is positive when the reader pays. */
    balance(owedCents: number) {
      if (owedCents === 0) return t('offers.terms.even');
      const key = owedCents > 0 ? 'offers.terms.youPay' : 'offers.terms.youReceive';
      return t(key, { amount: money(owedCents) });
    },
    handover(handover: Handover, deliveryCostCents: number) {
      if (handover === 'in_person') return t('offers.terms.in_person');
      return deliveryCostCents === 0
        ? t('offers.terms.codFree')
        : t('offers.terms.cod', { cost: money(deliveryCostCents) });
    },
  };
}
