import { api } from '@pondok/core';
import type { Cast, Stage } from './stage';

const ITEMS = [
  'Ponsel hitam dengan pengisi daya',
  'Gelang emas dalam kotak merah',
  'Kartu ATM dalam amplop',
  'Ijazah SD asli',
  'Jam tangan digital',
  'Laptop abu-abu dengan tas',
];

export async function seedSafekeeping({ act, daysAgo }: Stage, cast: Cast): Promise<void> {
  const by = cast.admin;
  for (let index = 0; index < 14; index++) {
    // The first two students, whom the demo's guardian follows, have two items each.
    const student = cast.students[index < 4 ? index % 2 : index * 3]!;
    const days = 75 - index * 5;
    const { id } = await act(api.addSafekeepingItem, {
      by,
      at: daysAgo(days, '09:00'),
      body: { studentId: student.id, description: ITEMS[index % ITEMS.length]! },
    });
    if (index % 3 === 2) {
      await act(api.returnSafekeepingItem, { by, at: daysAgo(days - 7, '15:00'), params: { id } });
    }
  }
}
