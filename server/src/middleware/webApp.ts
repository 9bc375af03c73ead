import path from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** The exported app, compressed at build time. Any path that is not a file is one of its screens. */
export function webApp(directory: string): Router {
  const files = expressStaticGzip(directory, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders(response, file) {
        // Home's address is /app, without the slash.
        response.setHeader('Service-Worker-Allowed', '/app');
        const isHashed = /[.-][0-9a-f]{32}[.@]/.test(path.basename(file));
        response.setHeader(
          'Cache-Control',
          isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    },
  });
  return Router()
    .use(files)
    .get(/^[^.]*$/, (_request, response) => {
      response.setHeader('Cache-Control', 'no-cache');
      response.sendFile('index.html', { root: directory });
    });
}
