import { v7 } from 'uuid';

/** Ids grow with time, so records made in one millisecond keep their order. */
export function newId(): string {
  return v7();
}
