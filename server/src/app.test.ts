import { expect, test } from 'vitest';
import { startServer } from './testing/start-server';
import { GATE, PASSWORD } from './testing/test-server';

test('health and the OpenAPI document need no sign-in', async () => {
  const { request } = await startServer();
  expect((await request('GET', '/health')).body.status).toBe('ok');
  expect(
    JSON.stringify((await request('GET', '/openapi.json')).body.paths['/punches'].post.requestBody),
  ).toContain('accuracyM');
});

test.each([
  ['broken JSON', '{"username":', 400],
  ['no object', '[]', 400],
  ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), 400],
  ['an oversize body', JSON.stringify({ username: 'x'.repeat(300_000) }), 413],
])('%s gets a refusal in our own shape', async (_, body, status) => {
  const { request } = await startServer();
  const reply = await request('POST', '/auth/login', {
    body,
    headers: { 'content-type': 'application/json' },
  });
  expect(reply).toMatchObject({
    status,
    body: { error: { code: expect.any(String), message: expect.any(String) } },
  });
});

test('the pulse’s revision follows the configuration, and its counts follow one’s own punches', async () => {
  const { admin, addUser } = await startServer({ now: '2027-01-20 08:00' });
  const [worker, colleague] = [await addUser(), await addUser()];
  const pulses = [];
  for (const change of [
    () => colleague.punch('in'),
    () => worker.punch('in'),
    () => worker.punch('out', { at: '2027-01-01T01:00:00Z' }),
    () => admin.put('/admin/org', { graceMin: 5 }),
  ]) {
    await change();
    pulses.push((await worker.get('/pulse')).body);
  }
  expect(pulses.map(({ revision }) => revision === pulses[0].revision)).toEqual([true, true, true, false]);
  expect(pulses.slice(0, 3).map(({ punchCounts }) => punchCounts)).toEqual([
    { '2026-12-01': 0, '2027-01-01': 0, '2027-02-01': 0 },
    { '2026-12-01': 0, '2027-01-01': 1, '2027-02-01': 0 },
    // An `out` on the first may end a stay of the month before.
    { '2026-12-01': 1, '2027-01-01': 2, '2027-02-01': 0 },
  ]);
});

test('when many phones call in one second, the later ones are told to read ahead another time', async () => {
  const { addUser, travelTo } = await startServer({ now: '2027-01-20 08:00' });
  const phones = [];
  while (phones.length < 21) phones.push(await addUser());
  const isBusy = async (phone) => (await phone.get('/pulse')).body.busy;
  const told = [];
  for (const phone of [...phones, phones[0]]) told.push(await isBusy(phone));
  expect(told).toEqual([...Array(20).fill(false), true, false]);
  travelTo('2027-01-20 08:01');
  expect(await isBusy(phones[20])).toBe(false);
});

test('logs hold no token, password or position, even when a write fails', async () => {
  let log = '';
  const { admin, database, request } = await startServer({
    logger: { level: 'trace', stream: { write: (line) => (log += line) } },
  });
  const { body: tokens } = await request('POST', '/auth/login', {
    body: { username: 'admin', password: PASSWORD },
  });
  await database.write((db) => db.schema.alterTable('punches').renameTo('gone').execute());
  expect((await admin.punch('out')).status).toBe(500);
  expect(log).toContain('A request failed');
  for (const secret of [PASSWORD, tokens.accessToken, tokens.refreshToken, 'Bearer', String(GATE.lat)])
    expect(log).not.toContain(secret);
});
