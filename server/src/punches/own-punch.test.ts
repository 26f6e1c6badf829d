import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startServer } from '../testing/start-server';
import { FAR_AWAY, riyadh } from '../testing/test-server';

async function withWorker(settings) {
  const server = await startServer({ settings });
  return { server, worker: await server.addUser() };
}

const storedPunches = async (worker) =>
  (await worker.days('2026-05-20', '2026-05-30')).flatMap((day) => day.punches);

describe('repeats', () => {
  test('a repeat gets the first answer and has no second effect', async () => {
    const { server, worker } = await withWorker();
    const body = { id: randomUUID(), at: server.instant() };
    const first = await worker.punch('in', body);
    server.travelTo('2026-05-25 14:00');
    const repeats = await Promise.all([1, 2, 3].map(() => worker.punch('in', body)));
    expect(first.body).toMatchObject({ id: body.id, receipt: body.id, siteId: server.site.id, flags: [] });
    expect(repeats.map((repeat) => repeat.body)).toEqual([first.body, first.body, first.body]);
    expect(await storedPunches(worker)).toHaveLength(1);
  });

  test('a repeat of a refused punch is refused again', async () => {
    const { server, worker } = await withWorker();
    await worker.punch('in');
    const body = { id: randomUUID(), at: server.instant() };
    await worker.punch('in', body);
    server.travelTo('2026-05-25 14:00');
    expect((await worker.punch('in', body)).code).toBe('already_in');
  });

  test('an id with other content, or from another person, is a conflict', async () => {
    const { server, worker } = await withWorker();
    const id = randomUUID();
    await worker.punch('in', { id });
    expect((await worker.punch('out', { id })).code).toBe('id_conflict');
    expect((await (await server.addUser()).punch('in', { id })).code).toBe('id_conflict');
    expect(await storedPunches(worker)).toHaveLength(1);
  });

  test('a refusal does not undo the writes committed with it', async () => {
    const { server, worker } = await withWorker({ geofenceEnforced: true });
    const [outsider, other] = [await server.addUser(), await server.addUser()];
    const replies = await Promise.all([
      worker.punch('in'),
      outsider.punch('in', FAR_AWAY),
      other.punch('in'),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([200, 409, 200]);
    expect(
      (await Promise.all([worker, outsider, other].map(storedPunches))).map(({ length }) => length),
    ).toEqual([1, 0, 1]);
  });
});

describe('clock state', () => {
  test('of three quick ins, one is stored', async () => {
    const { worker } = await withWorker();
    const replies = await Promise.all([1, 2, 3].map(() => worker.punch('in')));
    expect(replies.map(({ code }) => code).sort()).toEqual(['already_in', 'already_in', undefined]);
  });

  test('a delayed second in is stored, and counts once its out arrives', async () => {
    const { server, worker } = await withWorker();
    await worker.punch('in');
    server.travelTo('2026-05-25 17:00');
    expect((await worker.punch('in', { at: riyadh('2026-05-25 13:00') })).status).toBe(200);
    await worker.punch('out');
    await worker.punch('out', { at: riyadh('2026-05-25 12:00') });
    expect((await worker.days('2026-05-25'))[0]).toMatchObject({ workedMin: 480, gapMin: 60 });
  });

  test('an out is never refused for the state', async () => {
    const { worker } = await withWorker();
    expect((await worker.punch('out')).status).toBe(200);
  });

  test('an in past the limit starts a new stay', async () => {
    const { server, worker } = await withWorker();
    await worker.punch('in');
    server.travelTo('2026-05-26 09:05');
    await worker.punch('in');
    server.travelTo('2026-05-26 17:05');
    await worker.punch('out');
    expect(await worker.days('2026-05-25', '2026-05-26')).toMatchObject([
      { open: true, workedMin: 0 },
      { open: false, workedMin: 480 },
    ]);
  });

  test('an in dated in the future is flagged and jams nothing', async () => {
    const { worker } = await withWorker();
    expect((await worker.punch('in', { at: riyadh('2026-05-25 20:00') })).body.flags).toEqual(['clock_skew']);
    expect((await worker.punch('in')).status).toBe(200);
  });
});

describe('geofence', () => {
  test('enforced, a punch 2 km away is refused and nothing is stored', async () => {
    const { worker } = await withWorker({ geofenceEnforced: true });
    expect((await worker.punch('in', FAR_AWAY)).body.error).toEqual({
      code: 'outside_site',
      message: 'Outside site area',
    });
    expect(await storedPunches(worker)).toEqual([]);
  });

  test('otherwise it is kept and flagged', async () => {
    const { worker } = await withWorker();
    expect((await worker.punch('in', { ...FAR_AWAY, mocked: true })).body).toMatchObject({
      flags: ['outside_site', 'mock_location'],
      distanceM: 2002,
    });
  });

  test('a punch taken before enforcement, or offline ever since, is flagged and not refused', async () => {
    const { server, worker } = await withWorker();
    await server.admin.put('/admin/org', { geofenceEnforced: true });
    server.travelTo('2026-05-25 18:00');
    const far = (kind, time, lastContact) =>
      worker.punch(kind, {
        ...FAR_AWAY,
        at: riyadh(`2026-05-25 ${time}`),
        lastServerTime: riyadh(`2026-05-25 ${lastContact}`),
      });
    expect((await far('in', '07:00', '06:00')).body.flags).toEqual(['outside_site']);
    expect((await far('out', '12:00', '06:00')).body.flags).toEqual(['outside_site']);
    expect((await far('in', '13:00', '12:30')).code).toBe('outside_site');
    expect((await far('in', '18:00', '06:00')).code).toBe('outside_site');
  });

  test('moving a site does not reject what was queued at it', async () => {
    const { server, worker } = await withWorker({ geofenceEnforced: true });
    await server.admin.put(`/admin/sites/${server.site.id}`, FAR_AWAY);
    expect((await worker.punch('in', { at: riyadh('2026-05-25 07:00') })).body.flags).toEqual([
      'outside_site',
    ]);
  });

  test('in at one site and out at another is fine', async () => {
    const { server, worker } = await withWorker({ geofenceEnforced: true });
    const depot = await server.configure('sites', { name: 'Depot', ...FAR_AWAY, radiusM: 50 });
    await worker.punch('in');
    server.travelTo('2026-05-25 09:00');
    expect((await worker.punch('out', FAR_AWAY)).body).toMatchObject({ siteId: depot.id, flags: [] });
  });
});

describe('time', () => {
  test('a punch from last year is kept, unflagged, with when it arrived', async () => {
    const { server, worker } = await withWorker();
    const { body } = await worker.punch('in', { at: '2025-01-01T08:00:00+03:00' });
    expect(body).toMatchObject({ at: '2025-01-01T05:00:00.000Z', flags: [], receivedAt: server.instant() });
  });

  test('a phone 40 minutes slow is flagged, and its punch kept', async () => {
    const { worker } = await withWorker();
    const slow = riyadh('2026-05-25 07:20');
    expect((await worker.punch('in', { at: slow, sentAt: slow })).body).toMatchObject({
      at: slow,
      flags: ['clock_skew'],
    });
  });
});

test.each([
  ['accuracyM', 101],
  ['accuracyM', -1],
  ['lat', '24'],
  ['kind', 'lunch'],
  ['at', '2026-02-30T08:00:00Z'],
  ['at', '2026-05-25T08:00:00'],
  ['id', '42'],
])('a bad %s (%s) is a 400 that names the field', async (field, value) => {
  const { worker } = await withWorker();
  expect(await worker.punch('in', { [field]: value })).toMatchObject({
    status: 400,
    body: { error: { field } },
  });
});
