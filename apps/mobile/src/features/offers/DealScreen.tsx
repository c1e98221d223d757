import { useTranslation } from 'react-i18next';
import { useDeal } from '../../api/deals';
import { DealPanel } from '../../components/DealPanel';
import type { ScreenProps } from '../../navigation/screens';
import { Screen } from '../../ui/Screen';

export function DealScreen({ params: { id } }: ScreenProps<'Deal'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('offers.deal.title')} onRefresh={useDeal(id).refetch}>
      <DealPanel dealId={id} />
    </Screen>
  );
}
