import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, statSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { temporaryDatabaseUrl, temporaryFolder } from '../testing/start-server';
import { PASSWORD } from '../testing/test-server';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const WORKFORCE = join(ROOT, 'dist/workforce.js');

beforeAll(() => {
  // `npm test` builds first. Building each time would rewrite the file under the other engine's run.
  if (!existsSync(WORKFORCE)) execFileSync(process.execPath, ['scripts/build.mjs', 'server'], { cwd: ROOT });
});

/** The built command, on a new folder and the engine under test. */
async function newInstallation() {
  const data = temporaryFolder();
  const DATABASE_URL = (await temporaryDatabaseUrl()) ?? '';
  const env = { ...process.env, DATABASE_URL, WORKFORCE_ADMIN_PASSWORD: PASSWORD };
  const run = (args, more) =>
    new Promise((resolve) => {
      const options = { env: { ...env, ...more } };
      execFile(process.execPath, [WORKFORCE, ...args, '--data', data], options, (error, _, stderr) =>
        resolve(error ? stderr : 'ok'),
      );
    });
  async function serve() {
    const args = [WORKFORCE, 'serve', '--data', data, '--behind-proxy', '--port', '0'];
    const child = spawn(process.execPath, args, { env, stdio: ['ignore', 'pipe', 'inherit'] });
    onTestFinished(() => void child.kill('SIGKILL'));
    const origin = /http:\S+/.exec(String(await once(child.stdout, 'data')))[0];
    const headers = { 'content-type': 'application/json' };
    const post = (path, body) =>
      fetch(origin + path, { method: 'POST', headers, body: JSON.stringify(body) });
    return { child, origin, post };
  }
  return { run, serve, init: () => run(['init', '--org', 'Acme', '--timezone', 'UTC', '--admin', 'root']) };
}

test('backup, restore and reset-password work beside a running server', async () => {
  const [first, second] = [await newInstallation(), await newInstallation()];
  expect(await first.init()).toBe('ok');
  const { post } = await first.serve();
  const tokens = await (await post('/auth/login', { username: 'root', password: PASSWORD })).json();
  const file = join(temporaryFolder(), 'backup');
  expect(await first.run(['backup', file])).toBe('ok');
  expect(statSync(file).mode & 0o077).toBe(0);

  expect(await first.run(['reset-password', 'ROOT'], { WORKFORCE_ADMIN_PASSWORD: 'a new phrase' })).toBe(
    'ok',
  );
  expect((await post('/auth/refresh', tokens)).status).toBe(401);
  expect((await post('/auth/login', { username: 'root', password: 'a new phrase' })).status).toBe(200);

  expect(await second.run(['restore', file])).toBe('ok');
  expect((await (await second.serve()).post('/auth/refresh', tokens)).status).toBe(200);
});

test('a port in use is named, and a stop answers the request in flight', async () => {
  const { init, run, serve } = await newInstallation();
  await init();
  const { child, origin } = await serve();
  const { port } = new URL(origin);
  expect(await run(['serve', '--behind-proxy', '--port', port])).toContain(`Port ${port} is in use`);

  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const signIn = request(`${origin}/auth/login`, {
    method: 'POST',
    headers,
    agent: new Agent({ keepAlive: true }),
  });
  await once(signIn, 'continue');
  const exited = once(child, 'exit');
  child.kill('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${origin}/health`)).rejects.toThrow(), { timeout: 20_000 });
  const [reply] = await once(
    signIn.end(JSON.stringify({ username: 'root', password: PASSWORD })),
    'response',
  );
  expect(await json(reply)).toHaveProperty('accessToken');
  expect(reply.headers).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'none'"),
    'x-content-type-options': 'nosniff',
  });
  expect(await exited).toEqual([0, null]);
});

test('a PostgreSQL that cannot be reached is named', async () => {
  const { run } = await newInstallation();
  const DATABASE_URL = `postgresql://nobody@/nothing?host=${temporaryFolder()}`;
  expect(await run(['serve'], { DATABASE_URL })).toContain('PostgreSQL cannot be reached');
});
