import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

export function AppRoot({ children }: PropsWithChildren) {
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}
