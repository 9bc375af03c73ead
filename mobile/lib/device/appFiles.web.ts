/** public/worker.js stores the page and its scripts; only the page knows its fonts and pictures. */
export async function keepAppOnDevice(): Promise<void> {
  if (__DEV__) return;
  await navigator.serviceWorker.register('/app/worker.js', { scope: '/app' });
  await Promise.all([navigator.serviceWorker.ready, document.fonts.ready]);
  const isAsset = (url: string): boolean => url.startsWith(`${location.origin}/app/assets/`);
  const loaded = performance.getEntriesByType('resource').map(({ name }) => name);
  const cache = await caches.open('pondok-app');
  await cache.addAll([...new Set(loaded.filter(isAsset))]);
}
