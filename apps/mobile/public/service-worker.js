/* global self, caches */

// Serves the copy of the app that src/lib/offline-copy.web.ts stores. Requests to the API pass by untouched.

const PAGE_WAIT_MS = 3000;

async function openPage(request) {
  const stored = await caches.match(self.registration.scope, { ignoreVary: true });
  if (!stored) return fetch(request);
  const fresh = fetch(request).then(
    (response) => (response.status < 500 ? response : stored),
    () => stored,
  );
  return Promise.race([fresh, new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS, stored))]);
}

const openFile = async (request) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET' || request.cache === 'reload') return;
  if (!request.url.startsWith(self.registration.scope)) return;
  event.respondWith(request.mode === 'navigate' ? openPage(request) : openFile(request));
});
