import cors from 'cors';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import morgan from 'morgan';
import { WEB_DIR } from './paths';
import type { Services } from './lib/call';
import { Refusal } from './lib/refusal';
import { answerErrors } from './middleware/errors';
import { httpsOnly } from './middleware/httpsOnly';
import { webApp } from './middleware/webApp';
import { ROUTES } from './routes';
import { mount } from './routes/route';

const CONTENT_POLICY = {
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'data:', 'blob:'],
  // The demo may be opened over plain HTTP from a phone.
  upgradeInsecureRequests: null,
};

/** Logs refusals and faults by the route's pattern: a path or query could hold a name or a code. */
function logFailures(log: Services['log']): ErrorRequestHandler {
  const logWhenSent = morgan<express.Request, express.Response>(
    (_tokens, request, { statusCode }) =>
      `${request.method} ${request.route?.path ?? '?'} ${statusCode}`,
    { stream: { write: (line) => log(line.trim()) } },
  );
  return (error, request, response, next) => logWhenSent(request, response, () => next(error));
}

/** `before` is the demo's place to add its switch. */
export function createApp(services: Services, before?: RequestHandler): Express {
  const app = express().disable('x-powered-by').disable('etag');
  app.use(helmet({ contentSecurityPolicy: { directives: CONTENT_POLICY } }));
  // Sessions travel in a header, never a cookie, so another origin has nothing to ride on.
  app.use(cors({ exposedHeaders: ['ETag', 'Content-Disposition'], maxAge: 86_400 }));
  const { proxies } = services.settings;
  if (proxies) app.set('trust proxy', proxies).use(httpsOnly);
  if (before) app.use(before);
  mount(app, services, ROUTES);
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.use('/app', webApp(WEB_DIR));
  app.use((_request, _response, next) => next(new Refusal('not_found')));
  app.use(logFailures(services.log), answerErrors(services.log));
  return app;
}
