import type { Server, ServerResponse } from 'node:http';

/** Under the 30 seconds that process managers commonly allow before they kill. */
const GRACE_MS = 25_000;

/**
 * Returns the way to stop a server once its requests are answered. `close` alone would also wait
 * for connections that a proxy keeps busy, or that a browser opened ahead and never used.
 */
export function drainable(server: Server): () => Promise<void> {
  const answering = new Set<ServerResponse>();
  let onDrained: (() => void) | undefined;

  function makeLast(response: ServerResponse): void {
    if (!response.headersSent) response.setHeader('Connection', 'close');
  }

  server.prependListener('request', (_request, response: ServerResponse) => {
    answering.add(response);
    if (onDrained) makeLast(response);
    response.once('close', () => {
      answering.delete(response);
      if (answering.size === 0) onDrained?.();
    });
  });

  return async () => {
    server.close();
    await new Promise<void>((resolve) => {
      onDrained = resolve;
      answering.forEach(makeLast);
      if (answering.size === 0) resolve();
      else setTimeout(resolve, GRACE_MS).unref();
    });
    server.closeAllConnections();
  };
}
