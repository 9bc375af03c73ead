/** Stores the files this page was made from, for public/worker.js to open with no signal. */
export async function keepAppOnDevice(): Promise<void> {
  if (__DEV__) return;
  await navigator.serviceWorker.register('/app/worker.js', { scope: '/app' });
  await Promise.all([navigator.serviceWorker.ready, document.fonts.ready]);
  const home = `${location.origin}/app/`;
  const loaded = performance.getEntriesByType('resource').map(({ name }) => name);
  const wanted = new Set([home, ...loaded.filter((url) => url.startsWith(home))]);
  const cache = await caches.open('pondok-app');
  await cache.addAll([...wanted]);
  for (const file of await cache.keys()) if (!wanted.has(file.url)) await cache.delete(file);
}
