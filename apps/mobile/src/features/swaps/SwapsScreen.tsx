import { needsMyAnswer } from '@swapshelf/contracts/swaps';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSwapProposals } from '../../api/swaps';
import { Notice } from '../../ui/Notice';
import { itemsOf } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { MatchList } from './MatchList';
import { ProposalList } from './ProposalList';

const TABS = ['matches', 'open', 'past'] as const;

export function SwapsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('matches');
  const open = itemsOf(useSwapProposals('open'));
  const waiting = open.filter(needsMyAnswer).length;

  const options = TABS.map((value) => ({
    value,
    label: t(`swaps.tabs.${value}`),
    count: value === 'open' ? open.length : undefined,
  }));
  const notice = waiting > 0 && (
    <Notice
      tone="warning"
      message={t('swaps.waitingForYou', { count: waiting })}
      action={{ label: t('swaps.show'), onPress: () => setTab('open') }}
    />
  );
  return (
    <Screen
      title={t('swaps.title')}
      scroll={false}
      top={<Segmented label={t('swaps.title')} options={options} value={tab} onChange={setTab} />}
    >
      {tab === 'matches' ? <MatchList notice={notice} /> : <ProposalList key={tab} state={tab} />}
    </Screen>
  );
}
