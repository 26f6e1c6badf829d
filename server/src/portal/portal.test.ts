import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { toUserRow } from '../people/queries';
import { USER_DEFAULTS } from '../people/save-user';
import { startServer } from '../testing/start-server';
import { FAR_AWAY, riyadh } from '../testing/test-server';
import { PEOPLE_PER_PAGE } from './timesheets';

const rowOf = async (admin, url, person) =>
  (await admin.get(url)).body.rows.find(({ id }) => id === person.id);

async function schedule(server, person, hours, from, to = from) {
  const shift = await server.configure('shifts', { name: 'Shift', ...hours });
  await server.admin.post('/schedule', {
    userIds: [person.id],
    from,
    to,
    shiftId: shift.id,
    offWeekdays: [],
  });
}

test('a timesheet row has the totals that the person’s phone gets, with Open days, flags and late syncs', async () => {
  const server = await startServer({ now: '2026-05-25 08:20' });
  const worker = await server.addUser();
  await schedule(server, worker, { start: '08:00', end: '17:00', breakMin: 60 }, '2026-05-25', '2026-05-27');
  await worker.punch('in', FAR_AWAY);
  server.travelTo('2026-05-26 08:00');
  await worker.punch('out', { at: riyadh('2026-05-25 18:20') });
  await worker.punch('in');
  server.travelTo('2026-05-28 08:00');

  const range = 'from=2026-05-25&to=2026-05-27';
  const row = await rowOf(server.admin, `/admin/timesheets?${range}`, worker);
  expect(row).toMatchObject({
    present: 2,
    late: 1,
    absent: 1,
    workedMin: 540,
    overtimeMin: 60,
    openDates: ['2026-05-26'],
    flags: ['outside_site', 'forgotten_out'],
    delayedPunches: 1,
  });
  expect(row).toMatchObject((await worker.get(`/attendance?${range}`)).body.summary);
});

test('after midnight, someone on a night shift is clocked in, on the day that the shift began', async () => {
  const server = await startServer({ now: '2026-05-25 22:00' });
  const worker = await server.addUser();
  await schedule(server, worker, { start: '22:00', end: '06:00' }, '2026-05-25');
  await worker.punch('in');
  server.travelTo('2026-05-26 02:00');
  expect(await rowOf(server.admin, '/admin/today', worker)).toMatchObject({
    clock: 'in',
    date: '2026-05-25',
    status: 'present',
  });
});

test('someone who is disabled stays on the timesheets that hold their punches, and on no others', async () => {
  const { admin, addUser } = await startServer();
  const leaver = await addUser();
  await leaver.punch('in');
  await admin.put(`/admin/users/${leaver.id}`, { active: false });
  expect(await rowOf(admin, '/admin/timesheets?from=2026-05-25&to=2026-05-25', leaver)).toBeDefined();
  expect(await rowOf(admin, '/admin/timesheets?from=2026-05-26&to=2026-05-26', leaver)).toBeUndefined();
});

test('the pages hold everyone once', async () => {
  const { admin, database, org } = await startServer();
  const others = Array.from({ length: PEOPLE_PER_PAGE }, (_, index) => ({
    ...toUserRow({ ...USER_DEFAULTS, id: randomUUID(), orgId: org.id, name: 'Same', username: `u${index}` }),
    passwordHash: '',
  }));
  await database.write((db) => db.insertInto('users').values(others).execute());
  const first = (await admin.get('/admin/today')).body;
  const second = (await admin.get(`/admin/today?after=${first.next}`)).body;
  expect(second.next).toBeNull();
  expect([...first.rows, ...second.rows].map(({ id }) => id).sort()).toEqual(
    [admin, ...others].map(({ id }) => id).sort(),
  );
});

test('each set-up step leaves the list once it is done', async () => {
  const server = await startServer();
  const remaining = async () => (await server.admin.get('/admin/setup')).body.remaining;
  expect(await remaining()).toEqual(['people', 'shifts', 'schedule']);
  await schedule(server, await server.addUser(), { start: '08:00', end: '17:00' }, '2026-05-26');
  expect(await remaining()).toEqual([]);
});

test('a manager who is no admin gets none of the portal’s reads', async () => {
  const manager = await (await startServer()).addUser({ role: 'manager' });
  for (const url of ['/admin/setup', '/admin/today', '/admin/timesheets?from=2026-05-25&to=2026-05-25']) {
    expect((await manager.get(url)).code).toBe('forbidden');
  }
});
