import { api, type PocketDirection } from '@pondok/core';
import type { Cast, Stage } from './stage';

const PURCHASES = ['Kantin', 'Koperasi', 'Laundry', 'Kitab dan alat tulis', 'Potong rambut'];

/** Two months, each a top-up from home and a few spends that it covers. */
export async function seedPocket({ act, dice, daysAgo }: Stage, cast: Cast): Promise<void> {
  for (const { id: studentId } of cast.students) {
    const post = (
      days: number,
      direction: PocketDirection,
      amount: number,
      note: string,
    ): Promise<unknown> =>
      act(api.addPocketTransaction, {
        by: cast.admin,
        at: daysAgo(days, `16:${dice.between(10, 59)}`),
        body: { studentId, direction, amount, note },
      });
    for (const start of [58, 28]) {
      await post(start, 'in', dice.between(3, 6) * 50_000, 'Kiriman orang tua');
      for (const after of [2, 10, 18, 24]) {
        const days = start - after - dice.between(0, 3);
        await post(days, 'out', dice.between(5, 35) * 1000, dice.pick(PURCHASES));
      }
    }
  }
}
