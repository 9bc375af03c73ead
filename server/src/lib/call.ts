import type {
  BodyOf,
  Endpoint,
  ParamsOf,
  ProgressBasis,
  QueryOf,
  ReplyOf,
  Role,
} from '@pondok/core';
import type { Settings } from '../config/settings';
import type { Store } from '../models/store';
import type { PushSender } from './push';
import type { Rendered } from './replyCache';

/** What a running server is made of. */
export interface Services {
  store: Store;
  settings: Settings;
  push: PushSender;
  log: (line: string) => void;
  clock: () => string;
  /** The secret in this process's set-up link. */
  setupCode: string;
  isDemo: boolean;
}

export interface Actor {
  id: string;
  role: Role;
  /** The students a student account is linked to; null for staff, who read them all. */
  studentIds: string[] | null;
  sessionHash: string;
}

export interface SignedInContext {
  actor: Actor;
  school: ProgressBasis;
}

/** A request that has passed its session, role, schema and ownership checks. */
export type Call<E extends Endpoint> = Services & {
  now: string;
  address: string;
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  file: E extends { upload: true } ? Buffer : undefined;
} & (E['roles'] extends 'public' ? unknown : SignedInContext);

/** The reply to a create whose id was stored before: 200 in place of 201. */
export class Repeated<Value> {
  constructor(readonly value: Value) {}
}

export class Download {
  constructor(
    readonly bytes: Buffer,
    /** Without a name the file is shown in place. */
    readonly options: { name?: string; type?: string } = {},
  ) {}
}

export type Answer<E extends Endpoint> = Promise<
  E extends { download: string }
    ? Download
    : E extends { creates: true }
      ? ReplyOf<E> | Repeated<ReplyOf<E>>
      : ReplyOf<E>
>;

export type Controller<E extends Endpoint> = (
  call: Call<E>,
) => Answer<E> | Promise<Rendered<ReplyOf<E>>>;
