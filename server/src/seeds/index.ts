import { changeSchool } from '../controllers/school';
import type { Services } from '../lib/call';
import { readSchool } from '../models/school';
import { seedBills } from './bills';
import { seedDiniyah } from './diniyah';
import { seedMemorisation } from './memorisation';
import { seedPeople } from './people';
import { seedPermits } from './permits';
import { seedPocket } from './pocket';
import { seedSafekeeping } from './safekeeping';
import { createStage } from './stage';

export const INVENTED_SCHOOL = {
  name: 'Pondok Tahfizh Contoh',
  latitude: -7.3365,
  longitude: 112.715,
  bankAccounts: [{ bank: 'Bank Contoh', number: '0001234567', holder: 'Yayasan Pondok Contoh' }],
};

const HISTORIES = [
  seedMemorisation,
  seedBills,
  seedPermits,
  seedPocket,
  seedDiniyah,
  seedSafekeeping,
];

export async function seedDemoSchool(services: Services): Promise<void> {
  const { store } = services;
  await store.write((tx) => changeSchool(tx, INVENTED_SCHOOL));
  const stage = createStage(services, await readSchool(store.db));
  const cast = await seedPeople(stage);
  for (const seed of HISTORIES) await seed(stage, cast);
  // The past has been delivered, and all but its last days read.
  await store.write(async (tx) => {
    await tx.updateTable('notifications').set({ deliveredAt: stage.now }).execute();
    await tx
      .updateTable('notifications')
      .set({ readAt: stage.now })
      .where('createdAt', '<', stage.daysAgo(2, '00:00'))
      .execute();
  });
}
