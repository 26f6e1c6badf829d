import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startServer } from '../testing/start-server';
import { FAR_AWAY, GATE, riyadh } from '../testing/test-server';
import { uploadPhotos } from '../testing/upload-photos';

async function withVisit() {
  const server = await startServer({ settings: { geofenceEnforced: true } });
  const engineer = await server.addUser({ isFieldEngineer: true });
  const plan = { engineerId: engineer.id, date: '2026-05-25', order: 1, customer: 'Clinic', ...GATE };
  const visit = await server.configure('visits', plan);
  const photos = (count) => uploadPhotos(server, engineer, count);
  const times = () => ({ at: server.instant(), sentAt: server.instant() });
  const step = (name, body, user = engineer) =>
    user.post(`/visits/${visit.id}/${name}`, { ...times(), ...body });
  const checkIn = async (body, user) =>
    step('check-in', { ...FAR_AWAY, accuracyM: 9, photoIds: await photos(2), ...body }, user);
  const mine = async () => (await engineer.get('/visits')).body.visits;
  return { server, engineer, plan, visit, photos, step, checkIn, mine };
}

test('a visit goes from check-in to check-out, outside every site', async () => {
  const { server, photos, step, checkIn, mine } = await withVisit();
  const [arrival, leaving] = [await photos(2), await photos(5)];
  await checkIn({ photoIds: arrival });
  await step('notes', { notes: 'Filter blocked' });
  server.travelTo('2026-05-25 09:00');
  await step('check-out', { photoIds: leaving, outcome: 'Replaced' });
  expect(await mine()).toMatchObject([
    {
      status: 'done',
      checkInAt: riyadh('2026-05-25 08:00'),
      checkOutAt: riyadh('2026-05-25 09:00'),
      checkInPlace: { distanceM: 2002 },
      photoIds: [...arrival, ...leaving],
      checkInPhotoCount: 2,
      notes: 'Filter blocked',
      outcome: 'Replaced',
      flags: [],
    },
  ]);
});

test('a step takes 1 to 5 photos, all the engineer’s own and new to the visit', async () => {
  const { server, photos, step, checkIn, mine } = await withVisit();
  expect((await checkIn({ photoIds: await photos(6) })).body.error.message).toMatch('at most 5 photos');
  expect((await checkIn({ photoIds: [] })).body.error.message).toMatch('at least 1 photo');
  expect((await checkIn({ photoIds: await uploadPhotos(server, server.admin, 1) })).code).toBe(
    'photo_missing',
  );
  expect(await mine()).toMatchObject([{ status: 'pending' }]);
  const { photoIds } = (await checkIn()).body;
  expect((await step('check-out', { photoIds: await photos(6), outcome: 'Done' })).status).toBe(400);
  expect((await step('check-out', { photoIds, outcome: 'Done' })).code).toBe('photo_repeated');
});

test('steps out of order are refused, and a skip needs a reason', async () => {
  const { photos, step, checkIn } = await withVisit();
  expect((await step('check-out', { photoIds: await photos(1), outcome: 'Done' })).code).toBe(
    'visit_pending',
  );
  expect((await step('skip', { reason: ' ' })).status).toBe(400);
  expect((await step('skip', { reason: 'Closed' })).body).toMatchObject({
    status: 'skipped',
    outcome: 'Closed',
  });
  expect((await checkIn()).code).toBe('visit_skipped');
});

test('a mock location and a wrong clock are flagged, and the check-in is kept', async () => {
  const { checkIn } = await withVisit();
  const slow = riyadh('2026-05-25 07:20');
  expect((await checkIn({ mocked: true, at: slow, sentAt: slow })).body).toMatchObject({
    status: 'in_progress',
    flags: ['mock_location', 'clock_skew'],
  });
});

test('only its engineer sees or works a visit', async () => {
  const { server, plan, checkIn } = await withVisit();
  const [other, clerk] = [await server.addUser({ isFieldEngineer: true }), await server.addUser()];
  expect((await other.get('/visits')).body.visits).toEqual([]);
  expect((await checkIn({}, other)).code).toBe('not_found');
  expect((await clerk.get('/visits')).code).toBe('forbidden');
  expect((await other.get('/admin/visits?from=2026-05-25&to=2026-05-25')).code).toBe('forbidden');
  const toClerk = await server.admin.put(`/admin/visits/${randomUUID()}`, { ...plan, engineerId: clerk.id });
  expect(toClerk.body.error.field).toBe('engineerId');
});

test('a visit in progress stays listed, and the admin can neither move nor delete it', async () => {
  const { server, plan, visit, checkIn, mine } = await withVisit();
  const { admin } = server;
  const unstarted = await server.configure('visits', { ...plan, date: '2026-05-26' });
  await checkIn();
  server.travelTo('2026-06-10 08:00');
  const url = `/admin/visits/${visit.id}`;
  expect((await admin.put(url, { date: '2026-06-10' })).code).toBe('visit_started');
  expect((await admin.delete(url)).code).toBe('visit_started');
  await admin.put(url, { customer: 'Al Noor' });
  expect(await mine()).toMatchObject([{ customer: 'Al Noor', status: 'in_progress', checkInPhotoCount: 2 }]);

  const listed = async () => (await admin.get('/admin/visits?from=2026-05-26&to=2026-05-31')).body.items;
  expect(await listed()).toEqual([unstarted]);
  await admin.delete(`/admin/visits/${unstarted.id}`);
  expect(await listed()).toEqual([]);
  expect((await admin.get('/admin/visits?from=2020-01-01&to=2026-05-31')).status).toBe(400);
});
