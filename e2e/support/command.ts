import { randomUUID } from 'node:crypto';
import { request } from '@playwright/test';
import { SAMPLE_PASSWORD } from '../../server/src/demo/cast';

export { startCommand, WORKFORCE } from '../../bench/support/command';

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
