import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange: () => void) => focusManager.subscribe(onChange);

/** False while the app is in the background, or its browser tab is hidden. */
export const useInFront = () => useSyncExternalStore(subscribe, () => focusManager.isFocused());
