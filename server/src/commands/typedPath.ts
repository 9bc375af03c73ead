import path from 'node:path';

/** Relative to where it was typed, which `npm run` leaves for the package's folder. */
export function typedPath(typed: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', typed);
}
