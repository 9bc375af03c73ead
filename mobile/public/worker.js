// Opens the web app from its stored files without waiting for a signal, and stores a newer release
// for the next start. It never touches the API.
const HOME = '/app/';

async function scriptsOf(page) {
  const tags = (page?.ok ? await page.clone().text() : '').matchAll(
    /<script src="(\/app\/[^"]+)"/g,
  );
  return [...tags].map(([, path]) => location.origin + path);
}

/** The page goes in last, so that a stored page never names a script that is missing. */
async function storeNewestRelease() {
  const cache = await caches.open('pondok-app');
  const page = await fetch(HOME);
  const scripts = await scriptsOf(page);
  if (scripts.length === 0) throw new Error('The answer is not the app');
  const stored = (await cache.keys()).map(({ url }) => url).filter((url) => url.endsWith('.js'));
  await cache.addAll(scripts.filter((url) => !stored.includes(url)));
  // The release before may be starting just now.
  const kept = [...scripts, ...(await scriptsOf(await cache.match(HOME)))];
  await cache.put(HOME, page);
  for (const url of stored) if (!kept.includes(url)) await cache.delete(url, { ignoreVary: true });
}

async function storedOrFetched(key, request) {
  return (await caches.match(key, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(storeNewestRelease()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate') {
    event.respondWith(storedOrFetched(HOME, request));
    event.waitUntil(storeNewestRelease().catch(() => {}));
  }
  // A name with a hash in it never changes its content.
  else if (/\/app\/.*[0-9a-f]{32}/.test(request.url))
    event.respondWith(storedOrFetched(request, request));
});
