import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Layer } from './Layer';

/** On the web the native stack hides screens in a way that loses their lists' positions. */
function StackNavigator({ children }: { children: ReactNode }) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, { children });
  return (
    <NavigationContent>
      <View style={{ flex: 1 }}>
        {state.routes.map(({ key }, index) => (
          <Layer key={key} isShown={index === state.index}>
            {descriptors[key]?.render()}
          </Layer>
        ))}
      </View>
    </NavigationContent>
  );
}

export const Stack: unknown = createNavigatorFactory(StackNavigator)();
