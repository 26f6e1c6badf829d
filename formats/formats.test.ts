import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { fakeNetwork } from '../mobile/testing/fake-network';
import { simulatedPhone } from '../mobile/testing/simulated-phone';
import { buildApp } from '../server/src/app';
import { verifyTrail } from '../server/src/audit/verify';
import { openData, sqliteFileIn } from '../server/src/cli/data-folder';
import { PEOPLE } from '../server/src/demo/cast';
import { RANGE, rowCounts, signIn } from './support';

const formats = readdirSync(import.meta.dirname).filter((name) => /^\d+$/.test(name));

test.each(formats)(
  'the databases of format %s open whole, and the phone’s queue reaches the server',
  async (format) => {
    const stored = (name) => readFileSync(join(import.meta.dirname, format, name));
    const expected = JSON.parse(stored('expected.json'));
    const folder = mkdtempSync(join(tmpdir(), 'workforce-format-'));
    writeFileSync(sqliteFileIn(folder), gunzipSync(stored('server.sqlite.gz')));
    const database = await openData(folder, '');
    onTestFinished(() => database.close().then(() => rmSync(folder, { recursive: true })));
    const { migrations, ...rows } = expected.rows;
    expect(rowCounts(new Sqlite(sqliteFileIn(folder), { readonly: true }))).toMatchObject(rows);
    expect((await verifyTrail(database.reader)).fault).toBeUndefined();

    const app = await buildApp({ database, clock: () => expected.now });
    const { tokens, get } = await signIn(app, 'employee');
    expect((await get(`/attendance?${RANGE}`)).summary).toMatchObject(expected.summary);

    const sqlite = new Sqlite(gunzipSync(stored('phone.sqlite.gz')));
    const { account } = await simulatedPhone({
      transport: fakeNetwork(app),
      userId: PEOPLE.employee.id,
      tokens,
      sqlite,
    });
    expect((await account.reads.load('/config')).data.user.id).toBe(PEOPLE.employee.id);
    expect(await account.drafts.load('example')).toMatchObject({ value: { area: 'Lobby' }, photos: [{}] });
    expect(account.outbox.items.map(({ state }) => state)).toEqual(['sent', 'rejected', 'queued', 'queued']);
    await account.drainer.drain();
    const [today] = (await get('/attendance?from=2027-01-06&to=2027-01-06')).days;
    expect(today.punches.map(({ kind, selfieFileId }) => [kind, selfieFileId !== null])).toEqual([
      ['in', false],
      ['out', false],
      ['in', true],
    ]);
  },
);
