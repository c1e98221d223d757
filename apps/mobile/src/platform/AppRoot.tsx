import { BarlowCondensed_700Bold_Italic } from '@expo-google-fonts/barlow-condensed/700Bold_Italic';
import { useFonts } from 'expo-font';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SIGN_FONT } from '../ui/theme';

export function AppRoot({ children }: PropsWithChildren) {
  const [hasFont, fontError] = useFonts({ [SIGN_FONT]: BarlowCondensed_700Bold_Italic });
  return <GestureHandlerRootView>{(hasFont || fontError) && children}</GestureHandlerRootView>;
}
