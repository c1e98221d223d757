import { useEffect, useState } from 'react';

/**
 * Gives the focus back to whatever opened a sheet. react-native-web looks for the opener too late
 * when a field in the sheet takes the focus at once.
 */
export function useFocusReturn() {
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    },
    [opener],
  );
}
