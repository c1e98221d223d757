import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { refreshPushDevice, releasePushDevice } from '../../api/push-device';
import { onSignOut, useSession } from '../../api/session';
import { useSiteConfig } from '../../api/site-config';
import { canReceivePush, watchPushTaps } from '../../platform/push';
import type { Routes } from '../screens';

declare module '../screens' {
  interface Screens {
    Wishlist: undefined;
    Wish: { id: string };
  }
}

export const alertsRoutes: Routes = {
  Wishlist: {
    path: 'wishlist',
    access: 'member',
    load: async () => (await import('../../features/wishlist/WishlistScreen')).WishlistScreen,
  },
  Wish: {
    path: 'wishlist/:id',
    access: 'member',
    load: async () => (await import('../../features/wishlist/WishScreen')).WishScreen,
  },
};

onSignOut(releasePushDevice);

/** Keeps this phone's push token current, and opens the screen that a tapped notification names. */
export function AlertsListeners() {
  const hasPush = useSiteConfig()?.push === true && canReceivePush();
  const memberId = useSession((session) => session.memberId);
  const linkTo = useLinkTo();
  const openPath = useEffectEvent((path: string) => linkTo(path));

  useEffect(() => {
    // Nobody asked for this, so a failure waits for the next start instead of being shown.
    if (hasPush) void refreshPushDevice().catch(() => undefined);
  }, [hasPush, memberId]);

  useEffect(() => {
    if (!hasPush) return;
    const watching = watchPushTaps((path) => openPath(path));
    return () => void watching.then((stop) => stop());
  }, [hasPush]);

  return null;
}
