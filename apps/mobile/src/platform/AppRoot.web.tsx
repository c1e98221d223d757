import type { PropsWithChildren } from 'react';

/** The page's own HTML brings the font, and gesture-handler stays out of the first download. */
export function AppRoot({ children }: PropsWithChildren) {
  return children;
}
