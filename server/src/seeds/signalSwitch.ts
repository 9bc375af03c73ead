import { demoApi, type DemoSignal, type ReplyOf } from '@pondok/core';
import { Router } from 'express';
import type { Services } from '../lib/call';
import { mount, route } from '../routes/route';
import { DEMO_ACCOUNTS } from './people';

const SLOW_REPLY_MS = 4000;

/** Lets a visitor see the app on a slow signal or none. The web app's own files always load. */
export function signalSwitch(services: Services): Router {
  let signal: DemoSignal = 'normal';
  const describe = async (): Promise<ReplyOf<typeof demoApi.getDemo>> => ({
    signal,
    accounts: DEMO_ACCOUNTS,
  });
  const router = Router();
  mount(router, services, [
    route(demoApi.getDemo, describe),
    route(demoApi.setDemoSignal, ({ body }) => {
      signal = body.signal;
      return describe();
    }),
  ]);
  return router.use((request, _response, next) => {
    if (signal === 'normal' || /^\/(app|$)/.test(request.path)) next();
    else if (signal === 'slow') setTimeout(next, SLOW_REPLY_MS);
    else request.socket.destroy();
  });
}
