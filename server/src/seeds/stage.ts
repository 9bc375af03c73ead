import {
  dateAt,
  instantOf,
  shiftDate,
  type Endpoint,
  type InputOf,
  type ParamsOf,
  type ReplyOf,
  type School,
  type Student,
  type User,
} from '@pondok/core';
import { Repeated, type Services } from '../lib/call';
import { valid } from '../middleware/input';
import { ROUTES } from '../routes';
import { seededDice, type Dice } from './dice';

interface Deed<E extends Endpoint> {
  by: Pick<User, 'id' | 'role' | 'studentIds'>;
  /** When it happened; by default now. */
  at?: string;
  params?: ParamsOf<E>;
  query?: Record<string, string>;
  body?: InputOf<E>;
  file?: Buffer;
}

/** An invented school's history is acted out through the real controllers, so it obeys every rule. */
export interface Stage {
  services: Services;
  school: School;
  dice: Dice;
  now: string;
  today: string;
  /** An instant by the school's clock, some days back; never later than now. */
  daysAgo(days: number, time: string): string;
  act<E extends Endpoint>(endpoint: E, deed: Deed<E>): Promise<ReplyOf<E>>;
}

export interface Cast {
  admin: User;
  teachers: User[];
  leader: User;
  /** Linked to the first two students. */
  guardian: User;
  students: Student[];
}

export function createStage(services: Services, school: School): Stage {
  const now = services.clock();
  const today = dateAt(school, now);
  return {
    services,
    school,
    now,
    today,
    dice: seededDice(114),
    daysAgo: (days, time) => [instantOf(school, shiftDate(today, -days), time), now].sort()[0]!,
    async act(endpoint, { by, at = now, params, query, body, file }) {
      const { controller } = ROUTES.find((bound) => bound.endpoint === endpoint)!;
      const studentIds = by.role === 'student' ? by.studentIds : null;
      const answer = await controller({
        ...services,
        actor: { id: by.id, role: by.role, studentIds, sessionHash: '' },
        school,
        now: at,
        address: '',
        params,
        query: endpoint.query && valid(endpoint.query, query ?? {}),
        body: endpoint.body && valid(endpoint.body, body ?? {}),
        file,
      } as never);
      return answer instanceof Repeated ? answer.value : answer;
    },
  };
}
