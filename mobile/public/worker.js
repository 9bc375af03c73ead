// Opens the web app from its stored files when the signal is weak or gone. It never touches the API.
const PATIENCE_MS = 3000;

async function openPage(request) {
  const stored = await caches.match('/app/');
  if (!stored) return fetch(request);
  const fresh = await fetch('/app/', { signal: AbortSignal.timeout(PATIENCE_MS) }).catch(
    () => stored,
  );
  return fresh.ok ? fresh : stored;
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate') event.respondWith(openPage(request));
  // A name with a hash in it never changes its content.
  else if (/\/app\/.*[0-9a-f]{32}/.test(request.url)) {
    event.respondWith(
      caches.match(request, { ignoreVary: true }).then((stored) => stored ?? fetch(request)),
    );
  }
});
