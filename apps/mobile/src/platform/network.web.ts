import { onlineManager } from '@tanstack/react-query';

/** The query client follows the browser's events by itself, but assumes that it starts online. */
export function watchNetwork() {
  onlineManager.setOnline(navigator.onLine);
}
