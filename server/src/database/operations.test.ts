import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../app';
import { verifyTrail } from '../audit/verify';
import { migrations } from '../features';
import { ON_POSTGRES, startServer, temporaryDatabaseUrl, temporaryFolder } from '../testing/start-server';
import { GATE, PASSWORD, riyadh } from '../testing/test-server';
import { openDatabase } from './database';
import { postgresEngine, sqliteEngine } from './engines';

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const countOf = async ({ reader }, table) => (await reader.selectFrom(table).selectAll().execute()).length;

/** `post(index, …)` goes to each of two servers in turn. They share nothing but the database. */
async function twoServers() {
  const url = await temporaryDatabaseUrl();
  const first = await startServer({ engine: postgresEngine(url) });
  const database = await openDatabase(postgresEngine(url), migrations);
  const apps = [first.app, await buildApp({ database, clock: first.clock })];
  onTestFinished(database.close);
  async function post(index, path, payload, token) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const reply = await apps[index % 2].inject({ method: 'POST', url: path, payload, headers });
    return { status: reply.statusCode, body: reply.json(), code: reply.json().error?.code };
  }
  return { ...first, ...(await first.addLine()), post };
}

if (ON_POSTGRES) {
  test('two servers share sign-ins and the limit on guesses', async () => {
    const { post, admin, worker } = await twoServers();
    const { refreshToken } = (await post(0, '/auth/login', { username: 'worker', password: PASSWORD })).body;
    const renewed = await post(1, '/auth/refresh', { refreshToken });
    expect(renewed.status).toBe(200);
    await admin.put(`/admin/users/${worker.id}`, { active: false });
    expect((await post(1, '/punches', {}, renewed.body.accessToken)).status).toBe(401);

    const guesses = await times(14, (index) =>
      post(index, '/auth/login', { username: 'admin', password: 'wrong guess' }),
    );
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(4);
  });

  test('a repeat that races on two servers has one effect', async () => {
    const { post, worker, instant, database } = await twoServers();
    const token = await worker.newToken();
    const punch = { id: randomUUID(), kind: 'in', at: instant(), sentAt: instant(), ...GATE, accuracyM: 5 };
    const replies = await times(12, (index) => post(index, '/punches', punch, token));
    expect(replies).toEqual(Array(12).fill({ ...replies[0], status: 200 }));
    expect(await countOf(database, 'punches')).toBe(1);
  });

  test('leave requests that race on two servers cannot overdraw', async () => {
    const { post, worker, configure } = await twoServers();
    const type = await configure('leave-types', { name_en: 'Annual', name_ar: 'سنوية', yearlyDays: 1 });
    const token = await worker.newToken();
    const replies = await times(4, (index) => {
      const day = `2026-06-0${index + 1}`;
      const body = {
        id: randomUUID(),
        leaveTypeId: type.id,
        start: day,
        end: day,
        halfDay: false,
        reason: '',
      };
      return post(index, '/leave', body, token);
    });
    expect(replies.map(({ code }) => code).sort()).toEqual([
      ...Array(3).fill('insufficient_balance'),
      undefined,
    ]);
  });

  test('audit entries that race on two servers form one chain', async () => {
    const { post, supervisor, worker, database } = await twoServers();
    const token = await supervisor.newToken();
    const manual = { source: 'manual', userId: worker.id, kind: 'in', reason: 'No phone' };
    await times(12, (index) =>
      post(
        index,
        '/punches',
        { ...manual, id: randomUUID(), at: riyadh(`2026-05-${index + 10} 08:00`) },
        token,
      ),
    );
    expect((await verifyTrail(database.reader)).head.seq).toBe(12);
  });

  test('servers that start together migrate once', async () => {
    const url = await temporaryDatabaseUrl({ migrated: false });
    const databases = await times(2, () => openDatabase(postgresEngine(url), migrations));
    for (const { close } of databases) onTestFinished(close);
    expect(await countOf(databases[0], 'migrations')).toBe(Object.keys(migrations).length);
  });
}

test('a database from a newer version is refused, and left as it is', async () => {
  const [url, file] = [await temporaryDatabaseUrl(), `${temporaryFolder()}/workforce.sqlite`];
  const open = (steps) => openDatabase(url ? postgresEngine(url) : sqliteEngine(file), steps);
  const newer = await open({ ...migrations, '9999-future': { up: async () => undefined } });
  onTestFinished(newer.close);
  await expect(open(migrations)).rejects.toThrow('newer version');
  expect(await countOf(newer, 'migrations')).toBe(Object.keys(migrations).length + 1);
});

// SQLite's page limit gives the very error of a full disk. PostgreSQL is made to raise its own.
const DISK = ON_POSTGRES
  ? {
      fill: `create function no_room() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
             create trigger no_room before insert on receipts execute function no_room()`,
      free: 'drop trigger no_room on receipts',
    }
  : { fill: 'pragma max_page_count = 1', free: 'pragma max_page_count = 1000000' };

test('a full disk is named, keeps no half of a punch, and takes it once there is room', async () => {
  const { admin, database, request, instant } = await startServer();
  const run = (statement) => database.write((db) => sql.raw(statement).execute(db));
  const token = await admin.newToken();
  const send = (id) =>
    request('POST', '/punches', {
      token,
      body: { id, kind: 'out', at: instant(), sentAt: instant(), ...GATE, accuracyM: 5 },
    });
  await run(DISK.fill);
  let [id, kept] = [randomUUID(), 0];
  let reply = await send(id);
  for (; reply.status === 200 && kept < 500; kept++) reply = await send((id = randomUUID()));
  expect(reply).toMatchObject({ status: 507, code: 'disk_full' });
  expect(await countOf(database, 'punches')).toBe(kept);

  await run(DISK.free);
  expect((await send(id)).status).toBe(200);
  expect(await countOf(database, 'punches')).toBe(kept + 1);
});
