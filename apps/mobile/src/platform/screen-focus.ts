import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** What the screen in front takes over: here, Android's back button. Returns props for its view. */
export function useScreenFocus(onBack?: () => void): object {
  useFocusEffect(
    useCallback(() => {
      if (!onBack) return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listener.remove();
    }, [onBack]),
  );
  return {};
}
