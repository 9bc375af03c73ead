import type { z } from 'zod';

export const ROLES = ['student', 'admin', 'leader'] as const;
export type Role = (typeof ROLES)[number];

export const EVERY_ROLE = ROLES;
export const STAFF = ['admin', 'leader'] as const;
export const ADMIN = ['admin'] as const;

/** One route of the API. The server mounts it, the app calls it, and both read `roles` from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  /** Every `:name` in a path is a uuid. */
  path: string;
  summary: string;
  roles: readonly Role[] | 'public';
  query?: z.ZodType;
  body?: z.ZodType;
  /** Takes one multipart part named `file`. */
  upload?: true;
  reply?: z.ZodType;
  /** The media type of a reply that is a file. */
  download?: string;
  /** Answers 201 when it makes a new record. */
  creates?: true;
}

export function endpoint<const E extends Endpoint>(declaration: E): E {
  return declaration;
}

export function may(role: Role, target: Endpoint): boolean {
  return target.roles === 'public' || target.roles.includes(role);
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type QueryOf<E extends Endpoint> = E extends { query: infer S } ? z.output<S> : undefined;
export type BodyOf<E extends Endpoint> = E extends { body: infer S } ? z.output<S> : undefined;
export type InputOf<E extends Endpoint> = E extends { body: infer S } ? z.input<S> : undefined;
export type ReplyOf<E extends Endpoint> = E extends { reply: infer S } ? z.output<S> : void;

export const EXCEL_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
