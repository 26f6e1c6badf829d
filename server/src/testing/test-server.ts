import { randomUUID } from 'node:crypto';
import { buildApp } from '../app';
import { hashPassword } from '../auth/passwords';
import { startSignIn } from '../auth/tokens';
import { openDatabase } from '../database/database';
import { IN_MEMORY, sqliteEngine } from '../database/engines';
import { migrations } from '../features';
import { createOrg } from '../organisation/settings';
import { saveUser, USER_DEFAULTS } from '../people/save-user';

export const PASSWORD = 'correct horse';
export const GATE = { lat: 24.7743, lng: 46.7386 };
export const FAR_AWAY = { lat: GATE.lat + 0.018, lng: GATE.lng };

const passwordHash = hashPassword(PASSWORD);

/** `riyadh('2026-05-25 08:00')` as an instant, in the test organisation's zone. */
export const riyadh = (text) => new Date(`${text.replace(' ', 'T')}+03:00`).toISOString();

/**
 * The real server with one site and an admin. Its clock stands at `now` until `travelTo` moves it;
 * pass `now: null` for the real clock.
 */
export async function createTestServer({
  now = '2026-05-25 08:00',
  settings = {},
  engine,
  ...appOptions
} = {}) {
  let time = now && Date.parse(riyadh(now));
  const clock = () => time ?? Date.now();
  const database = await openDatabase(engine ?? sqliteEngine(IN_MEMORY), migrations);
  const org = await database.write((db) =>
    createOrg(db, { name: 'Test Org', timezone: 'Asia/Riyadh', ...settings }),
  );
  const site = { id: randomUUID(), name: 'North Gate', ...GATE, radiusM: 100 };
  await database.write((db) =>
    db
      .insertInto('sites')
      .values({ ...site, active: 1 })
      .execute(),
  );
  const app = await buildApp({ database, clock, ...appOptions });
  const instant = () => new Date(clock()).toISOString();

  /** Resolves to `{ status, body, code }`, where `code` is the refusal's. */
  async function request(method, url, { token, body, headers, ...rest } = {}) {
    const authorization = token && { authorization: `Bearer ${token}` };
    const reply = await app.inject({
      method,
      url,
      payload: body,
      headers: { ...authorization, ...headers },
      ...rest,
    });
    const parsed = reply.headers['content-type']?.includes('json') ? reply.json() : reply.rawPayload;
    return { status: reply.statusCode, body: parsed, code: parsed.error?.code, headers: reply.headers };
  }

  /** A user, with calls made as them. Each call has a fresh token, so that tests can travel in time. */
  async function addUser(fields = {}) {
    const id = randomUUID();
    const username = fields.username ?? `user-${id.slice(0, 8)}`;
    const user = { ...USER_DEFAULTS, id, orgId: org.id, name: username, username, ...fields };
    await database.write(async (db) => saveUser(db, user, { passwordHash: await passwordHash }));
    const newToken = async () =>
      (await database.write((db) => startSignIn(db, user.id, clock()))).accessToken;
    const send = async (method, url, options) =>
      request(method, url, { token: await newToken(), ...options });
    const post = (url, body) => send('POST', url, { body: { id: randomUUID(), ...body } });
    return {
      ...user,
      newToken,
      send,
      post,
      get: (url) => send('GET', url),
      put: (url, body) => send('PUT', url, { body }),
      delete: (url) => send('DELETE', url),
      punch: (kind, body) =>
        post('/punches', { kind, at: instant(), sentAt: instant(), ...GATE, accuracyM: 10, ...body }),
      days: async (from, to = from, userId = user.id) =>
        (await send('GET', `/attendance?from=${from}&to=${to}&userId=${userId}`)).body.days,
    };
  }

  const admin = await addUser({ username: 'admin', isAdmin: true });
  return {
    app,
    database,
    org,
    site,
    admin,
    clock,
    instant,
    request,
    addUser,
    travelTo(when) {
      time = typeof when === 'number' ? when : Date.parse(riyadh(when));
    },
    /** Creates one record through `PUT /admin/KIND/:id`, and returns it. */
    async configure(kind, body) {
      const reply = await admin.put(`/admin/${kind}/${randomUUID()}`, body);
      if (reply.status !== 200) throw new Error(JSON.stringify(reply.body));
      return reply.body;
    },
    /** A manager over a supervisor over a worker, and a stranger outside that line. */
    async addLine() {
      const manager = await addUser({ username: 'manager', name: 'Manager', role: 'manager' });
      const supervisor = await addUser({
        username: 'supervisor',
        name: 'Supervisor',
        role: 'supervisor',
        supervisorId: manager.id,
      });
      const worker = await addUser({ username: 'worker', name: 'Worker', supervisorId: supervisor.id });
      const stranger = await addUser({ username: 'stranger', name: 'Stranger', role: 'manager' });
      return { manager, supervisor, worker, stranger };
    },
    async close() {
      await app.close();
      await database.close();
    },
  };
}
