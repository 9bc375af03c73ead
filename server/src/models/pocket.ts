import type { Db } from './store';

export async function balanceOf(_db: Db, _studentId: string): Promise<number> {
  return 0;
}
