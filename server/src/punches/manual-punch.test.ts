import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { verifyTrail } from '../audit/verify';
import { insertEntries } from '../schedule/entries';
import { startServer } from '../testing/start-server';
import { GATE, riyadh } from '../testing/test-server';

const DAY = '2026-05-25';

async function workedDay() {
  const server = await startServer();
  const line = await server.addLine();
  await line.worker.punch('in');
  server.travelTo('2026-05-26 09:00');
  const enter = (actor, fields) =>
    actor.post('/punches', {
      source: 'manual',
      userId: line.worker.id,
      kind: 'out',
      at: riyadh(`${DAY} 17:00`),
      reason: 'Phone battery ran out',
      ...fields,
    });
  const trail = async () => (await line.worker.get('/audit')).body.entries;
  const day = async () => (await line.worker.days(DAY))[0];
  return { server, ...line, enter, trail, day };
}

describe('entering', () => {
  test('settles an Open day, and records the actor, the reason and both clocks', async () => {
    const { server, supervisor, enter, trail, day } = await workedDay();
    expect(await day()).toMatchObject({ open: true, workedMin: 0 });
    const phoneAt = riyadh('2026-05-25 19:03');
    const { body } = await enter(supervisor, { phoneAt });
    expect(body).toMatchObject({ source: 'manual', enteredBy: supervisor.id, version: 1 });
    expect(await day()).toMatchObject({ open: false, workedMin: 540, flags: ['manual'] });
    expect(await trail()).toMatchObject([
      {
        action: 'create',
        punchId: body.id,
        actorId: supervisor.id,
        before: null,
        after: { at: body.at, kind: 'out' },
        reason: 'Phone battery ran out',
        phoneAt,
        at: server.instant(),
      },
    ]);
  });

  test('a repeat has no second effect', async () => {
    const { supervisor, enter, trail } = await workedDay();
    const id = randomUUID();
    expect((await enter(supervisor, { id })).body).toEqual((await enter(supervisor, { id })).body);
    expect(await trail()).toHaveLength(1);
  });

  test.each([
    ['a blank reason', { reason: ' \n' }, { code: 'invalid_request', field: 'reason' }],
    ['no person', { userId: undefined }, { code: 'invalid_request', field: 'userId' }],
    ['another source', { source: 'bulk' }, { message: 'source: must be "self" or "manual"' }],
    ['a future time', { at: riyadh('2026-05-26 09:02') }, { code: 'future_time' }],
    ['an exact duplicate', { kind: 'in', at: `${DAY}T08:00:00+03:00` }, { code: 'duplicate_punch' }],
    ['an unknown person', { userId: randomUUID() }, { code: 'forbidden' }],
  ])('refuses %s', async (_, fields, error) => {
    const { supervisor, enter, trail, day } = await workedDay();
    expect((await enter(supervisor, fields)).body.error).toMatchObject(error);
    expect(await trail()).toEqual([]);
    expect((await day()).punches).toHaveLength(1);
  });

  test('takes the present of a phone that is a few minutes fast, and not of one an hour fast', async () => {
    const { supervisor, enter } = await workedDay();
    const enterNow = (time) => enter(supervisor, { at: riyadh(time), phoneAt: riyadh(time) });
    expect((await enterNow('2026-05-26 09:04')).status).toBe(200);
    expect((await enterNow('2026-05-26 10:00')).code).toBe('future_time');
  });

  test('only the line above and admins may enter, edit or void, and never for themselves', async () => {
    const { server, manager, supervisor, worker, stranger, enter } = await workedDay();
    expect((await enter(supervisor, { userId: supervisor.id })).code).toBe('forbidden');
    expect((await enter(supervisor, { userId: manager.id })).code).toBe('forbidden');
    expect((await enter(server.admin, { userId: server.admin.id })).code).toBe('forbidden');
    expect((await enter(server.admin, { userId: manager.id })).body.enteredBy).toBe(server.admin.id);
    const { body } = await enter(manager);
    for (const actor of [worker, stranger]) {
      expect((await enter(actor)).code).toBe('forbidden');
      for (const change of ['edit', 'void']) {
        expect((await actor.post(`/punches/${body.id}/${change}`, { version: 1, reason: 'x' })).code).toBe(
          'forbidden',
        );
      }
    }
  });

  test('a night shift’s out lands on the day that the shift began', async () => {
    const { server, supervisor, enter } = await workedDay();
    const guard = await server.addUser({ supervisorId: supervisor.id });
    const shift = await server.configure('shifts', { name: 'Night', start: '20:00', end: '02:00' });
    const entry = {
      userId: guard.id,
      date: '2026-05-24',
      shift,
      assignedBy: supervisor.id,
      assignedAt: server.instant(),
    };
    await server.database.write((db) => insertEntries(db, [entry]));
    await enter(supervisor, { userId: guard.id, at: riyadh('2026-05-25 02:00') });
    await enter(supervisor, { userId: guard.id, kind: 'in', at: riyadh('2026-05-24 20:00') });
    expect(await guard.days('2026-05-24', DAY)).toMatchObject([{ workedMin: 360 }, { punches: [] }]);
  });
});

describe('changing', () => {
  const moveTo = (time, fields) => ({
    version: 1,
    reason: 'Stayed on',
    at: riyadh(`${DAY} ${time}`),
    ...fields,
  });

  test('an edit and a void each keep what stood before, and a voided punch stays in view', async () => {
    const { supervisor, manager, enter, trail, day } = await workedDay();
    const { id, at } = (await enter(supervisor)).body;
    expect((await supervisor.post(`/punches/${id}/edit`, moveTo('18:00'))).body.version).toBe(2);
    expect((await day()).workedMin).toBe(600);
    await manager.post(`/punches/${id}/void`, { version: 2, reason: 'Wrong person' });
    expect(await day()).toMatchObject({ workedMin: 0, punches: [{ mark: null }, { id, mark: 'voided' }] });
    expect(await trail()).toMatchObject([
      {
        action: 'delete',
        actorId: manager.id,
        reason: 'Wrong person',
        before: { voided: false },
        after: { voided: true },
      },
      { action: 'edit', reason: 'Stayed on', before: { at }, after: { at: riyadh(`${DAY} 18:00`) } },
      { action: 'create', reason: 'Phone battery ran out' },
    ]);
    expect((await manager.post(`/punches/${id}/edit`, moveTo('19:00', { version: 3 }))).code).toBe(
      'punch_locked',
    );
    expect((await enter(supervisor, { at: riyadh(`${DAY} 18:00`) })).status).toBe(200);
  });

  test('of two edits at once, one wins and the other is told', async () => {
    const { supervisor, manager, enter, trail, day } = await workedDay();
    const { id } = (await enter(supervisor)).body;
    const replies = await Promise.all([
      supervisor.post(`/punches/${id}/edit`, moveTo('18:00')),
      manager.post(`/punches/${id}/edit`, moveTo('19:00')),
    ]);
    expect(replies.map(({ code }) => code).sort()).toEqual(['stale_version', undefined]);
    expect((await day()).lastOut).toBe(replies.find(({ status }) => status === 200).body.at);
    expect(await trail()).toHaveLength(2);
  });

  test('a second queued edit does not overwrite the edit that beat the first', async () => {
    const { supervisor, manager, enter, day } = await workedDay();
    const { id } = (await enter(supervisor)).body;
    await manager.post(`/punches/${id}/edit`, moveTo('16:00'));
    await supervisor.post(`/punches/${id}/edit`, moveTo('18:00'));
    const seen = { kind: 'out', at: riyadh(`${DAY} 18:00`) };
    expect((await supervisor.post(`/punches/${id}/edit`, moveTo('19:00', { version: 2, seen }))).code).toBe(
      'stale_version',
    );
    expect((await day()).workedMin).toBe(480);
  });

  test('an edit meets the rules of a new punch', async () => {
    const { supervisor, enter } = await workedDay();
    const edit = async (id, body) => (await supervisor.post(`/punches/${id}/edit`, body)).code;
    const { id } = (await enter(supervisor)).body;
    expect(await edit(id, moveTo('18:00', { reason: '' }))).toBe('invalid_request');
    expect(await edit(id, moveTo('18:00', { at: riyadh('2026-05-27 09:00') }))).toBe('future_time');
    expect(await edit(id, moveTo('08:00', { kind: 'in' }))).toBe('duplicate_punch');
    expect(await edit(randomUUID(), moveTo('18:00'))).toBe('not_found');
  });

  test('a person’s own punch can be voided once it is flagged, and never moved', async () => {
    const { server, supervisor, worker, trail } = await workedDay();
    const { id } = (await worker.punch('in', { mocked: true })).body;
    expect((await supervisor.post(`/punches/${id}/edit`, moveTo('07:00'))).code).toBe('punch_locked');
    await supervisor.post(`/punches/${id}/void`, { version: 1, reason: 'Was not on site' });
    expect(await worker.days('2026-05-26')).toMatchObject([{ firstIn: null, punches: [{ mark: 'voided' }] }]);
    expect(await trail()).toMatchObject([{ action: 'delete', punchId: id }]);
    expect((await verifyTrail(server.database.reader)).fault).toBeUndefined();
  });

  test('a person’s own punch cannot be changed, and a crew punch can only be voided', async () => {
    const { server, supervisor, worker, day } = await workedDay();
    const change = async ({ id }, how) =>
      (await supervisor.post(`/punches/${id}/${how}`, moveTo('07:00'))).code;
    const [own] = (await day()).punches;
    expect([await change(own, 'edit'), await change(own, 'void')]).toEqual(['punch_locked', 'punch_locked']);
    const at = server.instant();
    const bulk = { kind: 'in', userIds: [worker.id], at, sentAt: at, ...GATE, accuracyM: 10 };
    const [taken] = (await supervisor.post('/crew/punches', bulk)).body.created;
    expect([await change(taken, 'edit'), await change(taken, 'void')]).toEqual(['punch_locked', undefined]);
  });
});
