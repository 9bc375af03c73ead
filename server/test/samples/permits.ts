import { HOUR_MS } from '@pondok/core';
import { addStudent } from './people';
import {
  about,
  inFilter,
  inPath,
  nothing,
  step,
  today,
  unique,
  withReason,
  type Sample,
  type Sampler,
  type Scene,
} from './scene';

const inHours = (hours: number): string => new Date(Date.now() + hours * HOUR_MS).toISOString();
const trip = (): Sample['body'] => ({
  startAt: inHours(0),
  expectedReturnAt: inHours(4),
  reason: 'Keperluan keluarga',
});

/** A student has one open permit at most. */
async function closeOpenPermit(scene: Scene): Promise<void> {
  const query = { studentId: scene.student.id };
  for (const { id, status } of (await step(scene, 'listPermits', { query })).items) {
    if (status === 'pending') await step(scene, 'cancelPermit', { id });
    if (status === 'approved' || status === 'late') await step(scene, 'returnPermit', { id });
  }
}

const requestPermit: Sampler = async (scene) => {
  await closeOpenPermit(scene);
  return { body: { ...trip(), studentId: scene.student.id, type: 'leave' } };
};

const pendingPermit = about('requestPermit', requestPermit, { body: {} });

async function approvedPermitId(scene: Scene): Promise<string> {
  return (await step(scene, 'approvePermit', pendingPermit(scene))).id;
}

const issueHoliday: Sampler = async (scene) => {
  const classGroup = unique();
  await step(scene, 'addStudent', { body: { ...(await addStudent(scene)).body, classGroup } });
  return { body: { ...trip(), id: crypto.randomUUID(), startAt: inHours(1), classGroup } };
};

export const permitSamplers: Record<string, Sampler> = {
  listPermits: inFilter,
  exportPermits: () => ({ query: { from: `${today().slice(0, 7)}-01` } }),
  listPermitQueue: nothing,
  listAway: nothing,
  getPermit: about('requestPermit', requestPermit),
  getPermitSummary: inPath,
  requestPermit,
  approvePermit: pendingPermit,
  rejectPermit: about('requestPermit', requestPermit, withReason),
  cancelPermit: pendingPermit,
  extendPermit: async (scene) => ({
    id: await approvedPermitId(scene),
    body: { expectedReturnAt: inHours(8), reason: 'Hujan' },
  }),
  returnPermit: async (scene) => ({ id: await approvedPermitId(scene), body: {} }),
  returnPermits: async (scene) => ({ body: { ids: [await approvedPermitId(scene)] } }),
  issueHoliday,
  cancelHoliday: async (scene) => {
    const holiday = await issueHoliday(scene);
    await step(scene, 'issueHoliday', holiday);
    return { id: String(holiday.body!.id), ...withReason };
  },
};
