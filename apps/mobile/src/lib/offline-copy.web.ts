const CACHE_PREFIX = 'keystand ';

async function storeBuild() {
  const base = `${process.env.EXPO_BASE_URL}/`;
  const { scope } = await navigator.serviceWorker.register(`${base}service-worker.js`);

  // Each of these names holds a hash of its file, so the names tell one build from the next.
  const scripts = [...document.scripts].map(({ src }) => src);
  const styles = [...document.styleSheets].flatMap(({ href }) => href ?? []);
  const files = [...scripts, ...styles].filter((url) => url.startsWith(scope));
  const name = CACHE_PREFIX + files.join();
  const cache = await caches.open(name);
  if (!(await cache.match(scope))) await cache.addAll([new Request(scope, { cache: 'reload' }), ...files]);

  const earlier = (await caches.keys()).filter((other) => other.startsWith(CACHE_PREFIX) && other !== name);
  await Promise.all(earlier.map((other) => caches.delete(other)));

  const stored = new Set((await cache.keys()).map(({ url }) => url));
  new PerformanceObserver((loads) => {
    for (const { name: url } of loads.getEntries()) {
      if (!url.startsWith(scope) || stored.has(url)) continue;
      stored.add(url);
      cache.add(url).catch(() => undefined);
    }
  }).observe({ type: 'resource', buffered: true });
}

/** Stores this build's files as they load, so that it opens with no network. A browser may refuse; the app still runs. */
export function keepOfflineCopy() {
  storeBuild().catch(() => undefined);
}
