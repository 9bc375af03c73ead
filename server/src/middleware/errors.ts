import { messageOf, problems, type ErrorReply, type ProblemCode } from '@pondok/core';
import type { ErrorRequestHandler } from 'express';
import { isOutage } from '../lib/outage';
import { Refusal } from '../lib/refusal';
import { sendJson } from './reply';

const UNIQUE_VIOLATION = /^(23505|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/;

function problemOf(error: { code?: unknown; status?: unknown }): ProblemCode {
  if (UNIQUE_VIOLATION.test(String(error.code))) return 'conflict';
  if (isOutage(error)) return 'unavailable';
  if (typeof error.status === 'number' && error.status < 500) {
    return error.status === 404 ? 'not_found' : 'unreadable';
  }
  return 'server_fault';
}

/** The kind of an error and where it arose. Its message may quote a row, so that is left out. */
export function describeFault(error: unknown): string {
  const { name, code, stack } = Object(error) as { name?: string; code?: string; stack?: string };
  if (isOutage(error)) return `the database is unavailable: ${code ?? 'connection lost'}`;
  const frames = stack?.split('\n').filter((line) => /^\s+at /.test(line)) ?? [];
  return [`${name} ${code ?? ''}`, ...frames].join('\n');
}

function replyFor({ code, message, fields, details }: Refusal): ErrorReply {
  const messages = Object.entries(fields ?? {}).map(([field, problem]) => [
    field,
    messageOf(problem),
  ]);
  return {
    code,
    message,
    fields: fields && Object.fromEntries(messages),
    fieldCodes: fields,
    details,
  };
}

export function answerErrors(log: (line: string) => void): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const refusal = error instanceof Refusal ? error : new Refusal(problemOf(Object(error)));
    const [status] = problems[refusal.code];
    if (status >= 500) log(describeFault(error));
    if (status === 503) response.setHeader('Retry-After', '10');
    sendJson(response, status, JSON.stringify(replyFor(refusal)));
  };
}
