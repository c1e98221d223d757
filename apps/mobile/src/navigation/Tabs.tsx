import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
  type NavigatorTypeBagBase,
  type ParamListBase,
  type TypedNavigator,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '../ui/theme';
import { open } from './go';
import { Layer } from './Layer';
import { TabBar } from './NavBars';
import { RouteScreen } from './RouteScreen';
import { tabNames } from './screens';

/** The stock tab navigator's bar and header would go unused, and add to the web's download. */
function TabNavigator({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, {
    children,
  });
  const current = state.routes[state.index];

  function press(name: string) {
    const tab = state.routes.find((route) => route.name === name);
    // The event lets the open tab scroll back to its top; the parameters keep a tab as it was left.
    if (tab) navigation.emit({ type: 'tabPress', target: tab.key });
    open(name, tab?.params);
  }

  return (
    <NavigationContent>
      <View style={styles.fill}>
        {state.routes.map(({ key }) => (
          <Layer key={key} isShown={key === current?.key}>
            {descriptors[key]?.render()}
          </Layer>
        ))}
      </View>
      {!isWide && <TabBar current={current?.name} onPress={press} />}
    </NavigationContent>
  );
}

const Tab = createNavigatorFactory(TabNavigator)() as TypedNavigator<
  NavigatorTypeBagBase & { ParamList: ParamListBase }
>;

export function Tabs() {
  return (
    <Tab.Navigator>
      {tabNames.map((name) => (
        <Tab.Screen key={name} name={name} component={RouteScreen} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
