/* The build puts `release` and `files`, the paths of everything that the app needs, above this. */
/* global release, files */

/** The page at `/` would hold the ads of the day on which it was kept. */
const PAGE = '/index.html';

// The whole of one release is kept, so every screen opens offline and none mixes two releases.
self.addEventListener('install', (event) => {
  event.waitUntil(caches.open(release).then((cache) => cache.addAll([PAGE, ...files])));
});

self.addEventListener('activate', (event) => event.waitUntil(dropOlderReleases()));

async function dropOlderReleases() {
  const older = (await caches.keys()).filter((name) => name !== release);
  await Promise.all(older.map((name) => caches.delete(name)));
  await self.clients.claim();
}

const kept = (path) => caches.match(path, { cacheName: release, ignoreVary: true });

// A page always comes from the server when it can. Requests to the API are left alone.
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (request.mode === 'navigate') {
    event.respondWith(fetch(request).catch(() => kept(PAGE)));
  } else if (files.includes(pathname)) {
    event.respondWith(kept(pathname).then((response) => response ?? fetch(request)));
  }
});
