import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { request } from '@playwright/test';
import { SAMPLE_PASSWORD } from '../../server/src/demo/cast';

export const WORKFORCE = fileURLToPath(new URL('../../dist/workforce.js', import.meta.url));

/** Runs the built command until it prints the port that it listens on. */
export async function startCommand(args, env = {}) {
  const child = spawn(process.execPath, [WORKFORCE, ...args], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const port = await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => {
      const found = /https?:\/\/[\w.]+:(\d+)/.exec(String(text));
      if (found) resolve(found[1]);
    });
    exited.then(() => reject(new Error(`workforce ${args[0]} ended before it listened`)));
  });
  return {
    origin: `https://localhost:${port}`,
    port: Number(port),
    pid: child.pid,
    stop: (signal = 'SIGKILL') => (child.kill(signal), exited),
  };
}

/** HTTP calls as one user. Each resolves to the reply's JSON, and throws on a refusal. */
export async function apiAs(origin, username, password = SAMPLE_PASSWORD) {
  const http = await request.newContext({ baseURL: origin, ignoreHTTPSErrors: true });
  const headers = {};
  async function send(method, url, data) {
    const reply = await http.fetch(url, { method, data, headers });
    if (!reply.ok()) throw new Error(`${method} ${url}: ${await reply.text()}`);
    return reply.json();
  }
  const { accessToken, user } = await send('POST', '/auth/login', { username, password });
  headers.authorization = `Bearer ${accessToken}`;
  return {
    user,
    get: (url) => send('GET', url),
    put: (url, data) => send('PUT', url, data),
    post: (url, data) => send('POST', url, { id: randomUUID(), ...data }),
  };
}
