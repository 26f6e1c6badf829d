import { randomUUID } from 'node:crypto';
import { copyOfWeek } from '@workforce/core/rota';
import { teamPlanFinder } from '@workforce/core/team-schedule';
import { expect, test } from 'vitest';
import { startServer } from '../testing/start-server';

/** Now is Monday 25 May 2026, 08:00. */
const NEXT_WEEK = { from: '2026-05-31', to: '2026-06-06' };
const on = (date) => ({ from: date, to: date });

async function scheduling(options) {
  const server = await startServer(options);
  const line = await server.addLine();
  const morning = await server.configure('shifts', {
    name: 'Morning',
    start: '08:00',
    end: '17:00',
    breakMin: 60,
  });
  const night = await server.configure('shifts', { name: 'Night', start: '22:00', end: '06:00' });
  const assign = (fields, actor = line.manager) =>
    actor.post('/schedule', {
      userIds: [line.worker.id],
      ...NEXT_WEEK,
      shiftId: morning.id,
      offWeekdays: [],
      ...fields,
    });
  const entries = async (person, { from, to } = NEXT_WEEK) =>
    (await person.get(`/schedule?from=${from}&to=${to}`)).body.entries;
  const duties = async (...args) =>
    (await entries(...args)).map(({ shift }) => shift?.name ?? 'off').join(' ');
  return { server, ...line, morning, night, assign, entries, duties };
}

test('a week with Friday off is six shifts and an off day, each naming its author', async () => {
  const { assign, entries, duties, worker, manager } = await scheduling();
  expect((await assign({ offWeekdays: [5] })).body).toMatchObject({ assigned: 7, replaced: 0 });
  expect(await duties(worker)).toBe('Morning Morning Morning Morning Morning off Morning');
  expect((await entries(worker))[5]).toMatchObject({
    date: '2026-06-05',
    isOff: true,
    shiftId: null,
    assignedBy: manager.id,
  });
});

test('only a manager above the person, or an admin, assigns', async () => {
  const { server, assign, worker, supervisor, stranger, entries } = await scheduling();
  for (const actor of [worker, supervisor, stranger])
    expect((await assign({}, actor)).code).toBe('forbidden');
  expect(await entries(worker)).toEqual([]);
  expect((await assign({}, server.admin)).status).toBe(200);
  expect((await assign({ userIds: [randomUUID()] }, server.admin)).code).toBe('not_found');
});

test('one person outside the line refuses the whole call', async () => {
  const { assign, worker, stranger, entries } = await scheduling();
  expect((await assign({ userIds: [worker.id, stranger.id] })).code).toBe('forbidden');
  expect(await entries(worker)).toEqual([]);
});

test('managers change their own coming days, but neither past ones nor a shift that has begun', async () => {
  const { server, assign, manager, night } = await scheduling({ now: '2026-05-25 07:00' });
  const own = { userIds: [manager.id] };
  expect((await assign({ ...own, ...on('2026-05-24') })).code).toBe('forbidden');
  expect((await assign({ ...own, ...on('2026-05-25') })).status).toBe(200);
  server.travelTo('2026-05-25 08:30');
  expect((await assign({ ...own, ...on('2026-05-25'), shiftId: night.id })).code).toBe('forbidden');
  expect((await manager.post('/schedule/clear', { ...own, ...on('2026-05-25') })).code).toBe('forbidden');
  expect((await assign({ ...own, ...on('2026-05-26') })).status).toBe(200);
});

test('replaced and cleared entries are kept, with who did it', async () => {
  const { server, assign, worker, manager, stranger, night, entries } = await scheduling();
  const past = on('2026-05-20');
  await assign(past);
  expect((await assign(past)).body).toMatchObject({ assigned: 0, replaced: 0 });
  server.travelTo('2026-05-25 09:00');
  expect((await assign({ ...past, shiftId: night.id }, server.admin)).body.replaced).toBe(1);
  server.travelTo('2026-05-25 10:00');
  await manager.post('/schedule/clear', { userIds: [worker.id], ...past });
  expect(await entries(worker, past)).toEqual([]);
  expect((await server.admin.delete(`/admin/shifts/${night.id}`)).status).toBe(200);

  const path = `/schedule/history?date=${past.from}&userId=${worker.id}`;
  expect((await worker.get(path)).body.versions).toMatchObject([
    { shift: { name: 'Night' }, assignedBy: server.admin.id, replacedByName: 'Manager' },
    { shift: { name: 'Morning', breakMin: 60 }, assignedByName: 'Manager', replacedBy: server.admin.id },
  ]);
  expect((await stranger.get(path)).code).toBe('forbidden');
});

test('a late repeat of a call does not undo a newer one', async () => {
  const { assign, worker, night, duties } = await scheduling();
  const first = { id: randomUUID(), ...on(NEXT_WEEK.from) };
  await assign(first);
  await assign({ ...on(NEXT_WEEK.from), shiftId: night.id });
  expect((await assign(first)).status).toBe(200);
  expect(await duties(worker)).toBe('Night');
});

test.each([
  [{ from: '2026-01-01', to: '2027-01-02' }, 'at most 366 days'],
  [{ userIds: Array.from({ length: 1001 }, () => randomUUID()) }, 'at most 1000 people'],
  [{ userIds: [] }, 'at least one person'],
  [{ to: '2026-05-01' }, 'before from'],
  [{ shiftId: null }, 'all seven weekdays'],
  [{ shiftId: randomUUID() }, 'no such shift'],
])('bad assignment %# is refused with its cause', async (fields, cause) => {
  const { assign } = await scheduling();
  expect((await assign(fields)).body.error.message).toContain(cause);
});

test('366 days are accepted, across several batches of people', async () => {
  const { server, assign, manager, entries } = await scheduling();
  const crew = [];
  for (let count = 0; count < 56; count++) crew.push(await server.addUser({ supervisorId: manager.id }));
  const year = { from: '2028-01-01', to: '2028-12-31' };
  expect((await assign({ ...year, userIds: crew.map(({ id }) => id) })).body.assigned).toBe(56 * 366);
  expect(await entries(crew[55], year)).toHaveLength(366);
}, 30_000);

test('a copied week repeats shifts and off days, and leaves other days alone', async () => {
  const { assign, worker, manager, night, duties } = await scheduling();
  await assign({ to: '2026-06-02', offWeekdays: [1] });
  await assign({ ...on('2026-06-10'), shiftId: night.id });
  const team = await manager.get(`/schedule/team?from=${NEXT_WEEK.from}&to=${NEXT_WEEK.to}`);
  const copy = copyOfWeek(NEXT_WEEK, 2, [worker.id], teamPlanFinder([team.body]));
  expect((await manager.post('/schedule/repeat', copy)).body.assigned).toBe(6);
  expect(await duties(worker, copy)).toBe('Morning off Morning Night Morning off Morning');
  expect((await manager.post('/schedule/repeat', { ...copy, shiftIds: [] })).code).toBe('invalid_request');
});

test('a team holds the caller and their active reports, with the plans that attendance uses', async () => {
  const { server, assign, worker, supervisor, stranger } = await scheduling();
  await server.addUser({ supervisorId: supervisor.id, active: false });
  await server.configure('holidays', { date: '2026-06-01', name_en: 'Eid', name_ar: 'العيد' });
  await assign({ offWeekdays: [5] });
  const path = `/schedule/team?from=${NEXT_WEEK.from}&to=${NEXT_WEEK.to}`;
  const { body } = await supervisor.get(path);
  expect(body.people.map(({ name }) => name)).toEqual(['Supervisor', 'Worker']);
  for (const { date, plan } of await worker.days(NEXT_WEEK.from, NEXT_WEEK.to)) {
    expect(teamPlanFinder([body])(worker.id, date)).toEqual(plan);
  }
  expect((await stranger.get(path)).body.people).toHaveLength(1);
  expect((await worker.get(path)).code).toBe('forbidden');
  expect((await stranger.get(`/schedule?from=2026-06-01&to=2026-06-02&userId=${worker.id}`)).code).toBe(
    'forbidden',
  );
});

test('a change reaches the pulse of the person and of everyone above them', async () => {
  const { server, assign, worker, supervisor, manager, stranger } = await scheduling();
  const revisions = () =>
    Promise.all(
      [worker, supervisor, manager, stranger].map(async (user) => (await user.get('/pulse')).body.revision),
    );
  const before = await revisions();
  await assign({}, server.admin);
  expect((await revisions()).map((revision, index) => revision !== before[index])).toEqual([
    true,
    true,
    true,
    false,
  ]);
});

test('schedule changes and holidays flow into late, absent and overtime', async () => {
  const { server, assign, worker } = await scheduling({ now: '2026-05-25 08:30' });
  await worker.punch('in');
  server.travelTo('2026-05-25 18:30');
  await worker.punch('out');
  const days = () => worker.days('2026-05-24', '2026-05-25');
  expect(await days()).toMatchObject([{ status: 'unscheduled' }, { status: 'present', overtimeMin: 0 }]);
  await assign({ from: '2026-05-24', to: '2026-05-25' });
  expect(await days()).toMatchObject([{ status: 'absent' }, { lateMin: 30, overtimeMin: 60 }]);
  await assign({ ...on('2026-05-25'), offWeekdays: [1] });
  await server.configure('holidays', { date: '2026-05-24', name_en: 'Eid' });
  expect(await days()).toMatchObject([{ status: 'holiday' }, { lateMin: 0, overtimeMin: 600 }]);
});

test('a date holds one holiday, which only an admin sets', async () => {
  const { server, manager } = await scheduling();
  const eid = await server.configure('holidays', { date: '2026-05-27', name_en: 'Eid' });
  expect(eid.name_ar).toBe('Eid');
  expect((await server.admin.put(`/admin/holidays/${randomUUID()}`, eid)).code).toBe('date_taken');
  expect((await server.admin.put(`/admin/holidays/${eid.id}`, { name_ar: 'العيد' })).status).toBe(200);
  expect((await manager.put(`/admin/holidays/${eid.id}`, eid)).code).toBe('forbidden');
});
