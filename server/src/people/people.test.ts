import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startServer } from '../testing/start-server';

test('an update keeps the fields that it does not send', async () => {
  const { admin, configure } = await startServer();
  const made = await configure('users', {
    name: 'Sara',
    username: 'Sara',
    password: 'long enough',
    role: 'supervisor',
  });
  const { body } = await admin.put(`/admin/users/${made.id}`, { name: 'سارة' });
  expect(body).toEqual({ ...made, name: 'سارة', username: 'sara', role: 'supervisor', active: true });
});

test.each([
  ['no password', { name: 'A', username: 'a' }, 'invalid_request', 'password'],
  ['a taken username', { name: 'A', username: 'ADMIN', password: 'long enough' }, 'name_taken', 'username'],
  ['a NUL', { name: 'A\0', username: 'a', password: 'long enough' }, 'invalid_request', 'name'],
  [
    'an unknown supervisor',
    { name: 'A', username: 'a', password: 'long enough', supervisorId: randomUUID() },
    'invalid_request',
    'supervisorId',
  ],
])('a new person with %s is refused', async (_, fields, code, field) => {
  const { admin } = await startServer();
  expect((await admin.put(`/admin/users/${randomUUID()}`, fields)).body.error).toMatchObject({ code, field });
});

test('a reporting loop, losing the last admin, and deleting someone in use are refused', async () => {
  const { admin, addLine } = await startServer();
  const { manager, worker, stranger } = await addLine();
  await worker.punch('in');
  expect((await admin.put(`/admin/users/${manager.id}`, { supervisorId: worker.id })).code).toBe(
    'reporting_loop',
  );
  expect((await admin.put(`/admin/users/${admin.id}`, { active: false })).code).toBe('last_admin');
  expect((await admin.delete(`/admin/users/${worker.id}`)).code).toBe('in_use');
  expect((await admin.delete(`/admin/users/${stranger.id}`)).status).toBe(200);
});

test('a supervisor acts for direct reports, and a manager for everyone below', async () => {
  const { addLine, addUser } = await startServer();
  const { manager, supervisor, worker } = await addLine();
  const junior = await addUser({ name: 'Junior', supervisorId: worker.id });
  const names = async (user) => (await user.get('/reports')).body.people.map(({ name }) => name);
  const sees = async (user) =>
    (await user.get(`/attendance?from=2026-05-25&to=2026-05-25&userId=${junior.id}`)).status;
  expect([await names(manager), await names(supervisor), await names(worker)]).toEqual([
    ['Junior', 'Supervisor', 'Worker'],
    ['Worker'],
    [],
  ]);
  expect([await sees(manager), await sees(supervisor), await sees(worker)]).toEqual([200, 403, 403]);
});

test('a leaver stays listed for manual punches for 62 days after their last one', async () => {
  const { admin, addLine, travelTo } = await startServer();
  const { supervisor, worker } = await addLine();
  await worker.punch('in');
  await admin.put(`/admin/users/${worker.id}`, { active: false });
  expect((await supervisor.get('/reports')).body).toMatchObject({
    people: [],
    leavers: [{ name: 'Worker' }],
  });
  travelTo('2026-07-27 08:00');
  expect((await supervisor.get('/reports')).body.leavers).toEqual([]);
});
