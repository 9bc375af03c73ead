import { gunzipSync } from 'node:zlib';
import type { Endpoint } from '@pondok/core';
import type { Request, Response } from 'express';
import { Download, Repeated } from '../lib/call';
import { compress, etagOf, Rendered } from '../lib/replyCache';

/** Below this many characters a reply fits one packet as it is. */
const WORTH_COMPRESSING = 1024;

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

/** Says so in the headers where the reply is to be gzipped. */
function agreeOnGzip(request: Request, response: Response): boolean {
  response.setHeader('Vary', 'Accept-Encoding');
  if (!request.acceptsEncodings('gzip')) return false;
  response.setHeader('Content-Encoding', 'gzip');
  return true;
}

function sendRendered(
  request: Request,
  response: Response,
  { etag, gzipped, json }: Rendered<unknown>,
): void {
  if (answeredUnchanged(request, response, etag)) return;
  sendJson(response, 200, agreeOnGzip(request, response) ? gzipped : (json ?? gunzipSync(gzipped)));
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
  if (answer instanceof Rendered) return sendRendered(request, response, answer);
  const isRepeated = answer instanceof Repeated;
  const json = JSON.stringify(isRepeated ? answer.value : answer);
  if (target.method === 'GET' && answeredUnchanged(request, response, etagOf(json))) return;
  const isGzipped = json.length >= WORTH_COMPRESSING && agreeOnGzip(request, response);
  sendJson(response, target.creates && !isRepeated ? 201 : 200, isGzipped ? compress(json) : json);
}
