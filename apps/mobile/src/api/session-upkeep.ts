import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';
import { useLanguage } from '../i18n/language';
import { leaveClosedAccount } from './closed-account';
import { useMe, useUpdateMe } from './me';
import { queryClient } from './query-client';
import { followProvider, restoreSession, setModerator, useSession } from './session';
import { useSiteConfig } from './site-config';

/** Mail is written in the member's language, and the alert cap's day is their own. */
function useReportLocale() {
  const language = useLanguage((state) => state.language);
  const { data: me, isFetchedAfterMount } = useMe();
  const { mutate } = useUpdateMe({ silent: true });
  const report = useEffectEvent(() => {
    if (!me) return;
    const timeZone = getCalendars()[0]?.timeZone ?? undefined;
    // One at a time, so that a time zone the server does not know cannot hold up the language.
    if (me.locale !== language) mutate({ locale: language });
    if (timeZone && me.timeZone !== timeZone) mutate({ timeZone });
  });
  // Not on every change of the profile: two devices would take turns overwriting it.
  useEffect(() => report(), [me?.id, isFetchedAfterMount, language]);
}

/** Keeps the session in step with the device and the site for as long as the app runs. */
export function useSessionUpkeep() {
  const status = useSession((session) => session.status);
  const provider = useSiteConfig()?.identity;
  const role = useMe().data?.role;
  useReportLocale();

  useEffect(() => {
    void restoreSession();
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'error')
        void leaveClosedAccount(event.action.error);
    });
  }, []);

  useEffect(() => {
    if (provider && status === 'signedIn') void followProvider(provider);
  }, [provider, status]);

  useEffect(() => {
    if (role) void setModerator(role === 'moderator');
  }, [role]);
}
