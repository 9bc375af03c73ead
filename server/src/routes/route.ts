import { idField, type Endpoint } from '@pondok/core';
import type { Request, RequestHandler, Response, Router } from 'express';
import type { Controller, Services } from '../lib/call';
import { requireOwnership, requireRole, type Asked, type Ownership } from '../middleware/access';
import { readJson, readUpload, valid } from '../middleware/input';
import { sendAnswer } from '../middleware/reply';
import { identify } from '../middleware/session';

export interface Route {
  endpoint: Endpoint;
  controller: (call: never) => Promise<unknown>;
  owns: Ownership | undefined;
}

type OwnershipFor<Roles> = Roles extends readonly (infer Role)[]
  ? 'student' extends Role
    ? [Ownership]
    : []
  : [];

/** A route that student accounts may call does not compile without its ownership rule. */
export function route<E extends Endpoint>(
  endpoint: E,
  controller: Controller<E>,
  ...[owns]: OwnershipFor<E['roles']>
): Route {
  return { endpoint, controller, owns };
}

async function answer(
  services: Services,
  { endpoint, controller, owns }: Route,
  params: Record<string, string>,
  request: Request,
  response: Response,
): Promise<unknown> {
  const signedIn =
    endpoint.roles === 'public'
      ? undefined
      : await identify(services, request.headers.authorization, endpoint, services.clock());
  if (signedIn) requireRole(signedIn.actor, endpoint);
  const call = {
    query: endpoint.query && valid(endpoint.query, request.query),
    body: endpoint.body && valid(endpoint.body, await readJson(request, response)),
    file: endpoint.upload && (await readUpload(request, response)),
    params,
    now: services.clock(),
    address: request.ip ?? '',
    ...signedIn,
    ...services,
  };
  if (signedIn) await requireOwnership(call as Asked, owns);
  return controller(call as never);
}

function handlerFor(services: Services, bound: Route): RequestHandler {
  return async (request, response, next) => {
    const params: Record<string, string> = {};
    for (const [name, value] of Object.entries(request.params)) {
      const id = idField.safeParse(value);
      if (!id.success) return next();
      params[name] = id.data;
    }
    const result = await answer(services, bound, params, request, response);
    sendAnswer(request, response, bound.endpoint, result);
  };
}

/** Every request passes the same checks in the same order: session, role, schema, ownership. */
export function mount(router: Router, services: Services, routes: Route[]): void {
  for (const bound of routes) {
    const method = bound.endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
    router[method](bound.endpoint.path, handlerFor(services, bound));
  }
}
