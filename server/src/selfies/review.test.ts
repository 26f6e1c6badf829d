import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@workforce/core/dates';
import { expect, test } from 'vitest';
import { plainPicture, upload } from '../testing/photos';
import { startServer } from '../testing/start-server';
import { selfiesFeature } from './feature';

const MAY = 'from=2026-05-01&to=2026-05-31';

async function start(settings) {
  const server = await startServer({ settings: { selfieRequired: true, ...settings } });
  async function workDay(user, day, { bytes, ...body } = {}) {
    server.travelTo(`2026-05-${day} 08:00`);
    const punch = (await user.punch('in', { selfieFileId: (await upload(user, bytes)).id, ...body })).body;
    server.travelTo(`2026-05-${day} 16:00`);
    await user.punch('out');
    return punch;
  }
  return { server, workDay, ...(await server.addLine()) };
}

const judge = (user, punches, verdict, rest) =>
  user.post('/selfies/verdicts', { punchIds: punches.map(({ id }) => id), verdict, ...rest });
const pending = async (user) => (await user.get('/selfies/pending')).body.selfies;
const pulse = async (user) => (await user.get('/pulse')).body;

test('flagged ones come first, each beside the last accepted selfie', async () => {
  const { server, workDay, worker, supervisor, manager, stranger } = await start();
  const older = await workDay(worker, 21);
  const accepted = await workDay(worker, 22);
  const disputed = await workDay(worker, 23);
  await judge(supervisor, [older, accepted], 'accepted');
  await judge(supervisor, [disputed], 'disputed', { reason: 'Not him' });
  const before = await pulse(supervisor);
  const flagged = await workDay(worker, 24, { mocked: true });
  const plain = await workDay(worker, 25);

  const reference = { fileId: accepted.selfieFileId, at: accepted.at };
  expect(await pending(supervisor)).toMatchObject([
    { punchId: flagged.id, flags: ['mock_location'], reference, person: { name: 'Worker' } },
    { punchId: plain.id, fileId: plain.selfieFileId, siteId: server.site.id, distanceM: 0, reference },
  ]);
  expect((await pulse(supervisor)).revision).not.toBe(before.revision);
  const counts = await Promise.all([supervisor, manager, stranger, worker].map(pulse));
  expect(counts.map((reply) => reply.counts.selfies)).toEqual([2, 2, 0, undefined]);
  expect([await pending(stranger), await pending(worker)]).toEqual([[], []]);
});

test('a dispute needs a reason, marks the punch and leaves the hours', async () => {
  const { server, workDay, worker, supervisor } = await start();
  const punch = await workDay(worker, 25);
  expect((await judge(supervisor, [punch], 'disputed', { reason: ' ' })).body.error.field).toBe('reason');
  const before = await pulse(worker);
  await judge(supervisor, [punch], 'disputed', { reason: 'A photo of a photo' });

  const [day] = await worker.days('2026-05-25');
  expect([day.workedMin, day.punches[0].flags]).toEqual([480, ['selfie_disputed']]);
  expect((await pulse(worker)).revision).not.toBe(before.revision);
  expect((await worker.get(`/selfies?${MAY}`)).body.selfies[0].review).toEqual({
    verdict: 'disputed',
    reason: 'A photo of a photo',
    reviewer: { id: supervisor.id, name: 'Supervisor' },
    at: server.instant(),
  });
});

test('an acceptance lifts a dispute only on purpose, and both stay on record', async () => {
  const { server, workDay, worker, supervisor, manager } = await start();
  const [first, second] = [await workDay(worker, 24), await workDay(worker, 25)];
  await judge(manager, [first], 'disputed', { reason: 'Not him' });
  expect((await judge(supervisor, [first], 'accepted')).code).toBe('already_reviewed');
  expect((await judge(supervisor, [first, second], 'accepted')).body).toMatchObject({
    decided: [second.id],
    skipped: [{ punchId: first.id, code: 'already_reviewed' }],
  });
  expect((await judge(manager, [second], 'accepted')).body.decided).toEqual([]);

  await judge(manager, [first], 'accepted', { revise: true });
  expect((await worker.days('2026-05-24'))[0].punches[0].flags).toEqual([]);
  const record = server.database.reader.selectFrom('selfieVerdicts').select('verdict');
  expect(await record.where('punchId', '=', first.id).execute()).toHaveLength(2);
});

test('nobody reviews their own selfie, or reads one outside their line', async () => {
  const { server, workDay, worker, supervisor, manager, stranger } = await start();
  const [own, workers, admins, managers] = [
    await workDay(supervisor, 25),
    await workDay(worker, 25),
    await workDay(server.admin, 25),
    await workDay(manager, 25),
  ];
  const attempts = [
    [supervisor, own],
    [worker, workers],
    [stranger, workers],
    [server.admin, admins],
    [manager, { id: randomUUID() }],
  ];
  for (const [user, punch] of attempts)
    expect((await judge(user, [punch], 'accepted')).code).toBe('forbidden');
  expect((await judge(supervisor, [own, workers], 'accepted')).body.skipped).toEqual([
    { punchId: own.id, code: 'forbidden' },
  ]);
  expect((await judge(server.admin, [managers], 'accepted')).body.decided).toEqual([managers.id]);

  expect((await stranger.get(`/selfies?${MAY}&userId=${worker.id}`)).status).toBe(403);
  expect((await manager.get(`/admin/selfies?${MAY}`)).status).toBe(403);
  const totalOf = async (query) => (await server.admin.get(`/admin/selfies?${query}`)).body.total;
  expect(await totalOf(MAY)).toBe(4);
  expect(await totalOf(`${MAY}&status=pending`)).toBe(2);
  expect(await totalOf(`${MAY}&userId=${worker.id}`)).toBe(1);
  expect(await totalOf('from=2026-05-26&to=2026-05-26')).toBe(0);
});

test('retention deletes old photos, and keeps punches, verdicts and the reuse check', async () => {
  const { server, workDay, worker, supervisor } = await start();
  const bytes = await plainPicture().jpeg().toBuffer();
  const old = await workDay(worker, 10, { bytes });
  await judge(supervisor, [old], 'accepted');
  const recent = await workDay(worker, 25);
  const photo = (punch) => worker.get(`/media/${punch.selfieFileId}`);
  await selfiesFeature.sweep(server.database, server.clock() + 999 * DAY_MS);
  expect((await photo(old)).status).toBe(200);

  await server.admin.put('/admin/org', { selfieRetentionDays: 7 });
  await selfiesFeature.sweep(server.database, server.clock());
  expect([(await photo(old)).code, (await photo(recent)).status]).toEqual(['photo_erased', 200]);
  expect((await worker.days('2026-05-10'))[0].workedMin).toBe(480);
  expect((await worker.get(`/selfies?${MAY}&status=accepted`)).body.selfies).toMatchObject([
    { punchId: old.id },
  ]);
  expect((await workDay(worker, 26, { bytes })).flags).toEqual(['selfie_reused']);
});
