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

test('the pulse changes with the configuration and with one’s own records, and not with a colleague’s', async () => {
  const { admin, addUser } = await startServer();
  const [worker, colleague] = [await addUser(), await addUser()];
  const revisions = [];
  for (const change of [
    () => null,
    () => colleague.punch('in'),
    () => worker.punch('in'),
    () => admin.put('/admin/org', { graceMin: 5 }),
  ]) {
    await change();
    revisions.push((await worker.get('/pulse')).body.revision);
  }
  expect(revisions.map((revision) => revisions.indexOf(revision))).toEqual([0, 0, 2, 3]);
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
