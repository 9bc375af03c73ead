import { api } from '@pondok/core';
import type { RequestHandler } from 'express';
import { Refusal } from '../lib/refusal';

/** Turns down what went round the proxy, or reached it in the clear. A monitor may ask for health. */
export const httpsOnly: RequestHandler = (request, _response, next) => {
  const isAllowed = request.secure || request.path === api.getHealth.path;
  next(isAllowed ? undefined : new Refusal('https_required'));
};
