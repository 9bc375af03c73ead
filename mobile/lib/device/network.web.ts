export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  const listening = new AbortController();
  addEventListener('online', () => onChange(true), { signal: listening.signal });
  addEventListener('offline', () => onChange(false), { signal: listening.signal });
  onChange(navigator.onLine);
  return () => listening.abort();
}
