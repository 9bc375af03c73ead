import { v4 } from 'uuid';

/** Not `crypto.randomUUID`, which a browser withholds from the demo on a plain-HTTP address. */
export function newId(): string {
  return v4();
}
