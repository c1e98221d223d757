import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { queryClient } from '../src/api/query-client';
import { useSession } from '../src/api/session';
import { routes } from '../src/navigation/all-routes';
import { navigationRef } from '../src/navigation/go';
import { tabNames } from '../src/navigation/screens';
import { AppRoot } from '../src/platform/AppRoot';
import { Overlays } from '../src/ui/Overlays';
import { dismissToast } from '../src/ui/toast';

export const MEMBER_ID = '00000000-0000-4000-8000-000000000001';

const Stack = createNativeStackNavigator();
const Elsewhere = () => null;

beforeEach(() => {
  queryClient.clear();
  dismissToast();
});

/** Draws one screen or component. Navigating away shows a blank; `currentRoute` says where. */
export function renderScreen(
  element: ReactElement,
  { as }: { as?: 'visitor' | 'member' | 'moderator' } = {},
) {
  if (as) {
    useSession.setState({
      status: as === 'visitor' ? 'signedOut' : 'signedIn',
      memberId: as === 'visitor' ? null : MEMBER_ID,
      isModerator: as === 'moderator',
    });
  }
  return render(
    <AppRoot>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="UnderTest">{() => element}</Stack.Screen>
            {['Tabs', ...Object.keys(routes).filter((name) => !tabNames.includes(name))].map(
              (name) => (
                <Stack.Screen key={name} name={name} component={Elsewhere} />
              ),
            )}
          </Stack.Navigator>
          <Overlays />
        </NavigationContainer>
      </QueryClientProvider>
    </AppRoot>,
  );
}

export function currentRoute() {
  const { name, params } = navigationRef.getCurrentRoute() ?? {};
  if (name !== 'Tabs') return { name, params };
  const tab = params as { screen: string; params?: object };
  return { name: tab.screen, params: tab.params };
}
