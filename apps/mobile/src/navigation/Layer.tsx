import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** `display: none` would make a list forget how far it was scrolled. */
const hidden: object =
  Platform.OS === 'web' ? { visibility: 'hidden' } : { opacity: 0, pointerEvents: 'none' };

/** One of several screens that lie on top of each other. */
export function Layer({ isShown, children }: { isShown: boolean; children: ReactNode }) {
  // A screen that a link skipped over costs nothing until someone goes back to it.
  const [wasShown, setWasShown] = useState(isShown);
  if (isShown && !wasShown) setWasShown(true);
  if (!wasShown) return null;
  return (
    <View aria-hidden={!isShown} style={[StyleSheet.absoluteFill, !isShown && hidden]}>
      {children}
    </View>
  );
}
