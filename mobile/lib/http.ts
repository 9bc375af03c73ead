import {
  demoApi,
  isProblemCode,
  type Endpoint,
  type ErrorReply,
  type FieldProblems,
  type InputOf,
  type ParamsOf,
  type ProblemCode,
  type QueryOf,
  type ReplyOf,
} from '@pondok/core';
import { serverUrl } from './device/address';
import { useSession } from './store/account';
import { setOnline } from './store/connection';

const TIMEOUT_MS = 15_000;
const REMEMBERED_REPLIES = 100;

export class ApiError extends Error {
  constructor(
    /** 0 when no usable answer came. */
    readonly status: number,
    readonly code: ProblemCode | 'offline' | 'saved_differently',
    readonly fields: FieldProblems = {},
    readonly details: Record<string, unknown> = {},
  ) {
    super(code);
  }
}

export interface Args<E extends Endpoint> {
  params?: ParamsOf<E>;
  query?: Partial<QueryOf<E>>;
  body?: InputOf<E>;
  file?: Blob;
  /** By default the signed-in account's. */
  token?: string;
}

export interface FileReply {
  name: string;
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export type Result<E extends Endpoint> = E extends { download: string } ? FileReply : ReplyOf<E>;

// The last reply to each GET, so that an unchanged poll costs a 304 and no render.
const replies = new Map<string, { etag: string; value: unknown }>();

export function forgetReplies(): void {
  replies.clear();
}

export function pathOf<E extends Endpoint>({ path }: E, { params, query }: Args<E> = {}): string {
  const filled = path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent((params as Record<string, string>)[name]!),
  );
  const filters = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return filters.length ? `${filled}?${filters.join('&')}` : filled;
}

function contentOf({ body, file }: { body?: unknown; file?: Blob }): FormData | string | undefined {
  if (!file) return JSON.stringify(body);
  const form = new FormData();
  form.append('file', file);
  return form;
}

async function readReply(target: Endpoint, response: Response): Promise<unknown> {
  if (response.status === 204 || response.status === 304) return undefined;
  if (!response.ok || !target.download) return response.json();
  return {
    name:
      /filename="?([^";]+)/.exec(response.headers.get('content-disposition') ?? '')?.[1] ??
      'pondok',
    type: response.headers.get('content-type') ?? target.download,
    bytes: new Uint8Array(await response.arrayBuffer()),
  };
}

/** A timeout, a broken reply and a proxy's or hotspot's own page all mean the same: offline. */
async function exchange(
  target: Endpoint,
  path: string,
  init: RequestInit,
): Promise<[Response, unknown]> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(`${serverUrl()}${path}`, {
      ...init,
      method: target.method,
      signal: abort.signal,
    });
    const value = await readReply(target, response);
    // The demo's switch answers even while it is faking no signal.
    if (target.path !== demoApi.getDemo.path) setOnline(true);
    return [response, value];
  } catch {
    setOnline(false);
    throw new ApiError(0, 'offline');
  } finally {
    clearTimeout(timer);
  }
}

/** A repeated id answers with what was stored first, which the person may since have edited. */
function differs(sent: object, stored: Record<string, unknown>): boolean {
  return Object.entries(sent).some(
    ([name, value]) =>
      name !== 'juz' &&
      name in stored &&
      typeof value !== 'object' &&
      value !== undefined &&
      value !== stored[name],
  );
}

export async function request<E extends Endpoint>(
  target: E,
  args: Args<E> = {},
): Promise<Result<E>> {
  const currentToken = (): string | undefined => useSession.getState().account?.token;
  const token = target.roles === 'public' ? undefined : (args.token ?? currentToken());
  const path = pathOf(target, args);
  const key = `${token} ${path}`;
  const known = target.method === 'GET' ? replies.get(key) : undefined;
  const headers = {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(known && { 'If-None-Match': known.etag }),
    ...(args.body !== undefined && { 'Content-Type': 'application/json' }),
  };
  const [response, value] = await exchange(target, path, { headers, body: contentOf(args) });
  // A late reply must not reach, or sign out, whoever has signed in since.
  const isCurrent = token === currentToken();
  if (token && !args.token && !isCurrent) throw new ApiError(401, 'signed_out');
  if (response.status === 304) return known?.value as Result<E>;
  if (!response.ok) {
    if (response.status === 401 && token && isCurrent) useSession.setState({ expired: true });
    const { code, fieldCodes, details } = value as ErrorReply;
    throw new ApiError(
      response.status,
      isProblemCode(code) ? code : 'server_fault',
      fieldCodes as FieldProblems,
      details,
    );
  }
  if (target.creates && response.status === 200 && differs(args.body ?? {}, value as never)) {
    throw new ApiError(200, 'saved_differently', {}, { stored: value });
  }
  const etag = response.headers.get('etag');
  replies.delete(key);
  if (etag) replies.set(key, { etag, value });
  if (replies.size > REMEMBERED_REPLIES) replies.delete(replies.keys().next().value!);
  return value as Result<E>;
}
