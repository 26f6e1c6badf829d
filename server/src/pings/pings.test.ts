import { expect, test } from 'vitest';
import { startServer } from '../testing/start-server';
import { FAR_AWAY, GATE, riyadh } from '../testing/test-server';
import { pingsFeature } from './feature';
import { lastPings } from './queries';

async function clockedInAtEight() {
  const server = await startServer();
  const worker = await server.addUser();
  await worker.punch('in');
  server.travelTo('2026-05-25 09:00');
  const ping = (body) => worker.post('/pings', { ...GATE, ...body });
  const stored = async () => (await lastPings(server.database.reader, [worker.id])).get(worker.id);
  return { server, worker, ping, stored };
}

test('the newest position is kept, and no phone is told to read afresh', async () => {
  const { worker, ping, stored } = await clockedInAtEight();
  const { revision } = (await worker.get('/pulse')).body;
  await ping({ at: riyadh('2026-05-25 08:30') });
  await ping({ ...FAR_AWAY, at: riyadh('2030-01-01 00:00') });
  await ping({ at: riyadh('2026-05-25 08:45') });
  expect(await stored()).toEqual({ ...FAR_AWAY, at: riyadh('2026-05-25 09:00') });
  expect((await worker.get('/pulse')).body.revision).toBe(revision);
});

test('a position from before the in, after the out or past a forgotten out is refused', async () => {
  const { server, worker, ping, stored } = await clockedInAtEight();
  expect((await ping({ at: riyadh('2026-05-25 07:59') })).code).toBe('not_clocked_in');
  server.travelTo('2026-05-26 07:00');
  expect((await ping()).code).toBe('not_clocked_in');
  await worker.punch('out', { at: riyadh('2026-05-25 10:00') });
  server.travelTo('2026-05-25 10:01');
  expect((await ping()).code).toBe('not_clocked_in');
  expect(await stored()).toBeUndefined();
});

test('a ping needs a sign-in and a real position', async () => {
  const { server, ping } = await clockedInAtEight();
  expect((await server.request('POST', '/pings', { body: GATE })).status).toBe(401);
  expect((await ping({ lat: 91 })).body.error.field).toBe('lat');
});

test('a position is deleted after 12 hours', async () => {
  const { server, ping, stored } = await clockedInAtEight();
  await ping();
  await pingsFeature.sweep(server.database, Date.parse(riyadh('2026-05-25 20:59')));
  expect(await stored()).toBeDefined();
  await pingsFeature.sweep(server.database, Date.parse(riyadh('2026-05-25 21:01')));
  expect(await stored()).toBeUndefined();
});
