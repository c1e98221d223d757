/** How long the server's HTML may cover a screen that is still loading. */
const PATIENCE_MS = 1000;
const STILL_LOADING = '[role=progressbar], [aria-busy=true]';

/** The server's HTML lies over the app until the app shows as much, so no skeleton flashes by. */
export function handOverFirstPaint() {
  const [paint, root] = ['first-paint', 'root'].map((id) => document.getElementById(id));
  if (!paint || !root) return;
  let deadline: unknown;

  const observer = new MutationObserver(() => {
    if (!root.querySelector('main')) return;
    if (root.querySelector(STILL_LOADING)) deadline ??= setTimeout(handOver, PATIENCE_MS);
    else handOver();
  });
  observer.observe(root, { childList: true, subtree: true, attributeFilter: ['aria-busy'] });

  function handOver() {
    observer.disconnect();
    paint?.remove();
  }
}
