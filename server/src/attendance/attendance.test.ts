import { expect, test } from 'vitest';
import { insertEntries } from '../schedule/entries';
import { startServer } from '../testing/start-server';
import { riyadh } from '../testing/test-server';

async function scheduled(dates) {
  const server = await startServer({ now: '2026-05-25 12:00' });
  const worker = await server.addUser();
  const shift = await server.configure('shifts', {
    name: 'Morning',
    start: '08:00',
    end: '17:00',
    breakMin: 60,
  });
  const assigned = { userId: worker.id, shift, assignedBy: server.admin.id, assignedAt: server.instant() };
  await server.database.write((db) =>
    insertEntries(
      db,
      dates.map((date) => ({ ...assigned, date })),
    ),
  );
  return { server, worker, shift };
}

test('a punch that syncs days later turns absent into present', async () => {
  const { worker } = await scheduled(['2026-05-20']);
  const summary = async () => (await worker.get('/attendance?from=2026-05-01&to=2026-05-31')).body.summary;
  expect(await summary()).toMatchObject({ present: 0, absent: 1 });
  await worker.punch('out', { at: riyadh('2026-05-20 18:00') });
  await worker.punch('in', { at: riyadh('2026-05-20 08:00') });
  expect(await summary()).toEqual({ present: 1, late: 0, absent: 0, workedMin: 540, overtimeMin: 60 });
});

test('new hours for a shift leave past days alone', async () => {
  const { server, worker, shift } = await scheduled(['2026-05-24', '2026-05-25', '2026-05-26']);
  await server.admin.put(`/admin/shifts/${shift.id}`, { start: '09:00' });
  expect((await worker.days('2026-05-24', '2026-05-26')).map(({ plan }) => plan.shift.start)).toEqual([
    '08:00',
    '09:00',
    '09:00',
  ]);
});

test('a shift that has ended today keeps its hours through any number of edits', async () => {
  const { server, worker, shift } = await scheduled(['2026-05-25', '2026-05-26']);
  server.travelTo('2026-05-25 18:00');
  await server.admin.put(`/admin/shifts/${shift.id}`, { start: '14:00', end: '22:00' });
  await server.admin.put(`/admin/shifts/${shift.id}`, { name: 'Evening' });
  const days = await worker.days('2026-05-25', '2026-05-26');
  expect(days.map(({ plan }) => plan.shift.start)).toEqual(['08:00', '14:00']);
});

test('a stay across the edge of the range counts on its own day only', async () => {
  const { worker } = await scheduled([]);
  await worker.punch('in', { at: riyadh('2026-04-30 22:00') });
  await worker.punch('out', { at: riyadh('2026-05-01 06:00') });
  expect((await worker.days('2026-04-30'))[0].workedMin).toBe(480);
  expect((await worker.days('2026-05-01'))[0]).toMatchObject({ workedMin: 0, punches: [] });
});

test.each([
  ['from=2026-05-02&to=2026-05-01', 'to'],
  ['from=2025-01-01&to=2026-05-01', 'to'],
  ['from=2026-02-30&to=2026-05-01', 'from'],
  ['to=2026-05-01', 'from'],
])('the range %s is refused', async (query, field) => {
  const { worker } = await scheduled([]);
  expect(await worker.get(`/attendance?${query}`)).toMatchObject({ status: 400, body: { error: { field } } });
});
