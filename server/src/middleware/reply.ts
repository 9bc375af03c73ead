import { gunzipSync } from 'node:zlib';
import type { Endpoint } from '@pondok/core';
import type { Request, Response } from 'express';
import { Download, Repeated } from '../lib/call';
import { etagOf, Rendered } from '../lib/replyCache';

export function sendJson(response: Response, status: number, json: string | Buffer): void {
  response.statusCode = status;
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(json);
}

function answeredUnchanged(request: Request, response: Response, etag: string): boolean {
  response.setHeader('ETag', etag);
  // Not `request.fresh`: fetch adds "no-cache" to a request that sets this header by hand.
  if (request.headers['if-none-match'] !== etag) return false;
  response.status(304).end();
  return true;
}

function sendRendered(
  request: Request,
  response: Response,
  { etag, gzipped, json }: Rendered<unknown>,
): void {
  if (answeredUnchanged(request, response, etag)) return;
  if (!request.acceptsEncodings('gzip'))
    return sendJson(response, 200, json ?? gunzipSync(gzipped));
  response.setHeader('Content-Encoding', 'gzip');
  sendJson(response, 200, gzipped);
}

export function sendAnswer(
  request: Request,
  response: Response,
  target: Endpoint,
  answer: unknown,
): void {
  // Nothing stays in a browser's cache after sign-out; the app keeps the ETags itself.
  response.setHeader('Cache-Control', 'no-store');
  if (answer === undefined) return void response.status(204).end();
  if (answer instanceof Download) {
    if (answer.options.name) response.attachment(answer.options.name);
    return void response.type(answer.options.type ?? target.download!).end(answer.bytes);
  }
  if (answer instanceof Repeated) return sendJson(response, 200, JSON.stringify(answer.value));
  if (answer instanceof Rendered) return sendRendered(request, response, answer);
  const json = JSON.stringify(answer);
  if (target.method === 'GET' && answeredUnchanged(request, response, etagOf(json))) return;
  sendJson(response, target.creates ? 201 : 200, json);
}
