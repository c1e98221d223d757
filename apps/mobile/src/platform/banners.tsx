import type { ComponentType } from 'react';

export interface BannerNetwork {
  /** Absent where no network is built in, and the place shows an empty box. */
  Creative?: ComponentType<{ width: number; height: number }>;
  /** Gives the action that reopens the consent form, where the law asks for one. */
  usePrivacyChoices: () => (() => Promise<void>) | undefined;
}

/** Metro puts `banners.admob.tsx` in this file's place when the build asks for AdMob. */
export const bannerNetwork: BannerNetwork = { usePrivacyChoices: () => undefined };
