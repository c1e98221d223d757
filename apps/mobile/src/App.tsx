import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { startTransition, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { persistOptions, queryClient } from './api/query-client';
import { restoreLanguage } from './i18n/language';
import { Navigation } from './navigation/Navigation';
import { AppRoot } from './platform/AppRoot';
import { watchNetwork } from './platform/network';

export function App() {
  const [hasLanguage, setHasLanguage] = useState(false);
  useEffect(() => {
    // English is built in, so a language that fails to load does not stop the app.
    void Promise.allSettled([restoreLanguage()]).then(() =>
      startTransition(() => setHasLanguage(true)),
    );
    return watchNetwork();
  }, []);
  if (!hasLanguage) return null;

  return (
    <AppRoot>
      <SafeAreaProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <StatusBar style="light" />
          <Navigation />
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </AppRoot>
  );
}
