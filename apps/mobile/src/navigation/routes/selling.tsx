import { useEffect } from 'react';
import { onSignOut } from '../../api/session';
import type { Routes } from '../screens';

declare module '../screens' {
  interface Screens {
    Sell: undefined;
    AdWizard: { draft: string; step: string };
    ListSeveral: undefined;
    MyAds: { tab?: string } | undefined;
  }
}

// One download for all of selling, so that a draft can go on without a connection.
const wizard = () => import('../../features/ad-wizard/screens');

export const sellingRoutes: Routes = {
  Sell: { path: 'sell', access: 'member', load: async () => (await wizard()).SellScreen },
  AdWizard: {
    path: 'sell/:draft/:step',
    access: 'member',
    load: async () => (await wizard()).WizardScreen,
  },
  ListSeveral: {
    path: 'sell/several',
    access: 'member',
    load: async () => (await wizard()).ListSeveralScreen,
  },
  MyAds: {
    path: 'my-ads',
    access: 'member',
    load: async () => (await import('../../features/my-ads/MyAdsScreen')).MyAdsScreen,
  },
};

/** Mounted once, for as long as the app runs. */
export function SellingListeners() {
  useEffect(
    () => onSignOut(async () => (await import('../../components/ad-drafts/drafts')).clearDrafts()),
    [],
  );
  return null;
}
