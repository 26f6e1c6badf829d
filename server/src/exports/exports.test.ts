import { datesIn } from '@workforce/core/dates';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { startServer } from '../testing/start-server';
import { riyadh } from '../testing/test-server';

const rowsOf = ({ body }) => parse(body, { bom: true, columns: true });
const manualPunch = (by, userId, kind, time, reason = 'No phone') =>
  by.post('/punches', { source: 'manual', userId, kind, at: riyadh(time), reason });

test('a timesheet has the app’s figures, on the organisation’s clock', async () => {
  const server = await startServer({ now: '2026-05-27 12:00' });
  const { manager, supervisor, worker } = await server.addLine();
  const shift = await server.configure('shifts', {
    name: 'Night',
    start: '20:00',
    end: '02:00',
    breakMin: 30,
  });
  const range = { from: '2026-05-23', to: '2026-05-25' };
  await manager.post('/schedule', { userIds: [worker.id], ...range, shiftId: shift.id, offWeekdays: [] });
  await manualPunch(supervisor, worker.id, 'in', '2026-05-24 20:10');
  await manualPunch(supervisor, worker.id, 'out', '2026-05-25 03:00');
  await manualPunch(supervisor, worker.id, 'in', '2026-05-25 20:00');

  const rows = rowsOf(await server.admin.get(`/admin/timesheet.csv?from=${range.from}&to=${range.to}`));
  const own = rows.filter(({ username }) => username === 'worker');
  expect(own).toMatchObject([
    { status: 'absent', absentDays: '1', firstIn: '' },
    { firstIn: '2026-05-24 20:10', lastOut: '2026-05-25 03:00', workedMin: '380', overtimeMin: '50' },
    { open: 'true', workedMin: '0', flags: 'forgotten_out manual' },
  ]);
  const figures = ['date', 'status', 'workedMin', 'breakMin', 'overtimeMin', 'lateMin', 'open'];
  const asText = (day) => figures.map((figure) => String(day[figure]));
  expect(own.map(asText)).toEqual((await worker.days(range.from, range.to)).map(asText));
});

test('each person has each day once, and a leaver is listed only for a range they worked in', async () => {
  const { admin, addLine } = await startServer();
  const { worker } = await addLine();
  await worker.punch('in');
  await admin.put(`/admin/users/${worker.id}`, { active: false });
  async function listed(from, to, usernames) {
    const rows = rowsOf(await admin.get(`/admin/timesheet.csv?from=${from}&to=${to}`));
    expect(rows.map(({ username, date }) => [username, date])).toEqual(
      usernames.flatMap((username) => datesIn({ from, to }).map((date) => [username, date])),
    );
  }
  await listed('2026-03-01', '2026-05-31', ['admin', 'manager', 'stranger', 'supervisor', 'worker']);
  await listed('2026-06-01', '2026-06-02', ['admin', 'manager', 'stranger', 'supervisor']);
});

test('Excel gets Arabic intact, and no formula', async () => {
  const { admin, addUser } = await startServer();
  const supervisor = await addUser({ name: 'سارة; "علي"', role: 'supervisor' });
  const worker = await addUser({ name: '=1+1', supervisorId: supervisor.id });
  await manualPunch(supervisor, worker.id, 'in', '2026-05-25 07:00', '@SUM(A1)\n=2+2');

  const sheet = await admin.get('/admin/timesheet.csv?from=2026-05-25&to=2026-05-25');
  expect([...sheet.body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(
    rowsOf(sheet)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(["'=1+1", 'admin', 'سارة; "علي"']);
  const trail = await admin.get('/admin/audit.csv');
  expect(rowsOf(trail)).toMatchObject([
    { person: "'=1+1", actor: 'سارة; "علي"', timeAfter: '2026-05-25 07:00' },
  ]);
  expect(String(trail.body)).toContain(`"'@SUM(A1)\n=2+2"`);
  expect((await supervisor.get('/admin/audit.csv')).status).toBe(403);
});

test('the audit file holds every entry of a trail longer than a page', async () => {
  const { admin, addLine } = await startServer();
  const { supervisor, worker } = await addLine();
  await Promise.all(
    datesIn({ from: '2025-10-01', to: '2026-04-28' }).map((date) =>
      manualPunch(supervisor, worker.id, 'in', `${date} 08:00`),
    ),
  );
  const numbers = rowsOf(await admin.get('/admin/audit.csv')).map(({ seq }) => Number(seq));
  expect(numbers).toEqual(Array.from({ length: 210 }, (_, index) => 210 - index));
});
