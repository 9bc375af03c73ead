import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { actionsOf, hoursOn, period, startGate } from './support/permits';
import { ok } from './support/school';

const ACTIONS = ['approve', 'reject', 'extend', 'return', 'cancel'];
const ROLE_MAY = {
  admin: ACTIONS,
  leader: ['approve', 'reject'],
  guardian: ['cancel'],
  stranger: [],
};

// For each state: its times, the steps that lead to it, and what each action gives. The rest is 409.
const STATES = {
  pending: {
    times: period(-2, 5),
    steps: [],
    gives: { approve: 'approved', reject: 'rejected', cancel: 'cancelled' },
  },
  'approved, not started': {
    times: period(2, 5),
    steps: ['approve'],
    gives: { extend: 'approved', return: 422, cancel: 'cancelled' },
  },
  'approved, started': {
    times: period(-2, 5),
    steps: ['approve'],
    gives: { extend: 'approved', return: 'returned', cancel: 'cancelled' },
    guardianGets: 409,
  },
  late: {
    times: period(-2, -1),
    steps: ['approve', 'job'],
    gives: { extend: 'approved', return: 'returned', cancel: 'cancelled' },
    guardianGets: 409,
  },
  returned: { times: period(-2, 5), steps: ['approve', 'return'], gives: {} },
  rejected: { times: period(-2, 5), steps: ['reject'], gives: {} },
  cancelled: { times: period(2, 5), steps: ['cancel'], gives: {} },
};

test.each(Object.keys(STATES))(
  'every action by every role on a permit that is %s',
  async (name) => {
    const { times, steps, gives, guardianGets } = STATES[name];
    const gate = await startGate();
    const { admin, leader, guardian, act, read } = gate;
    const stranger = await gate.addAccount('student', await gate.addStudent());
    const body = { reason: 'Alasan', expectedReturnAt: hoursOn(9) };
    for (const [role, by] of Object.entries({ admin, leader, guardian, stranger })) {
      for (const action of ACTIONS) {
        const permit = await ok(gate.request(times));
        for (const step of steps) await (step === 'job' ? gate.runJob() : ok(act(permit, step)));
        const before = await read(permit);
        expect(name).toContain(before.status);

        const allowed = (role === 'guardian' && guardianGets) || (gives[action] ?? 409);
        const expected = ROLE_MAY[role].includes(action) ? allowed : 403;
        const reply = await act(permit, action, body, by);
        const after = await read(permit);
        expect(reply.status === 200 ? after.status : reply.status, `${role} ${action}`).toBe(
          expected,
        );
        if (reply.status === 200) {
          expect(after.events).toEqual([
            ...before.events,
            expect.objectContaining({ by: by.user.id }),
          ]);
        } else expect(after).toEqual(before);
        await act(permit, 'cancel', body);
      }
    }
  },
);

test('of many simultaneous requests one is stored, and the rest name it', async () => {
  const { request, admin, guardian } = await startGate();
  const replies = await Promise.all(
    Array.from({ length: 12 }, (_, index) => request({}, index % 2 ? admin : guardian)),
  );
  const stored = await admin.all('/permits');
  expect(stored).toHaveLength(1);
  expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(11).fill(422)]);
  for (const { body } of replies.filter(({ status }) => status === 422)) {
    expect(body).toMatchObject({
      code: 'permit_already_open',
      details: { permitId: stored[0].id },
    });
  }
});

test('the database itself refuses a second open permit', async () => {
  const { grant, services } = await startGate();
  await grant();
  const row = await services.store.db.selectFrom('permits').selectAll().executeTakeFirstOrThrow();
  for (const status of ['pending', 'approved', 'late'] as const) {
    const second = { ...row, id: randomUUID(), status };
    await expect(
      services.store.write((tx) => tx.insertInto('permits').values(second).execute()),
    ).rejects.toThrow(/unique/i);
  }
});

test('the first of simultaneous decisions wins, and the family hears only of it', async () => {
  const { request, act, read, admin, leader, guardian, inbox } = await startGate();
  for (let round = 1; round <= 5; round++) {
    const permit = await ok(request());
    const replies = await Promise.all(
      [admin, leader].flatMap((by) =>
        ['approve', 'reject'].map((action) => act(permit, action, {}, by)),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    const stored = await read(permit);
    expect(stored).toEqual(replies.find(({ status }) => status === 200).body);
    expect(actionsOf(stored)).toEqual(['requested', stored.status]);
    expect(await inbox(guardian, 'permit_decided')).toHaveLength(round);
    await act(permit, 'return');
  }
});

test('a return that meets the status job is never undone by it', async () => {
  const { grant, act, read, runJob } = await startGate();
  for (let round = 0; round < 8; round++) {
    const permit = await grant(period(-2, -1));
    const lateJob = new Promise((resolve) => setTimeout(resolve, round)).then(runJob);
    await Promise.all([ok(act(permit, 'return')), lateJob]);
    const stored = await read(permit);
    expect(stored).toMatchObject({ status: 'returned', wasLate: true, minutesLate: 60 });
    expect(actionsOf(stored).pop()).toBe('returned');
  }
});
