import '../src/platform/zod-settings';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
// Most visits begin with Browse, so it comes with the first script instead of after it.
import '../src/features/browse/BrowseScreen';

/** The worker fetches every screen, which must not compete with the first one. */
const INSTALL_AFTER_MS = 3000;

const root = document.getElementById('root');
if (root) createRoot(root).render(createElement(App));

// Browsers offer service workers only over https and on localhost.
if ('serviceWorker' in navigator) {
  setTimeout(
    () => void Promise.allSettled([navigator.serviceWorker.register('/sw.js')]),
    INSTALL_AFTER_MS,
  );
}
