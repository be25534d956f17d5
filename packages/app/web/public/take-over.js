// Part of the service worker. A new version waits for the user's tap, but only behind one
// that left this mark: pages without it offer no update while the server turns them away.
/* global caches, self */
const MARK = 'offers-updates';

self.addEventListener('install', event =>
  event.waitUntil(caches.has(MARK).then(has => has || self.skipWaiting())),
);
self.addEventListener('activate', event => event.waitUntil(caches.open(MARK)));
