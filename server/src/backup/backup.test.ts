import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { verifyTrail } from '../audit/verify';
import { openDatabase } from '../database/database';
import { postgresEngine, sqliteEngine } from '../database/engines';
import { seedSample } from '../demo/seed';
import { migrations } from '../features';
import { ON_POSTGRES, startServer, temporaryDatabaseUrl, temporaryFolder } from '../testing/start-server';
import { uploadPhotos } from '../testing/upload-photos';
import { backUp } from './back-up';
import { restore } from './restore';

const ENGINE = ON_POSTGRES ? 'postgres' : 'sqlite';

const newStore = async (engine = ENGINE) => ({
  sqliteFile: join(temporaryFolder(), 'workforce.sqlite'),
  databaseUrl: engine === 'postgres' ? await temporaryDatabaseUrl({ migrated: false }) : undefined,
});
const engineOf = ({ sqliteFile, databaseUrl }) =>
  databaseUrl ? postgresEngine(databaseUrl) : sqliteEngine(sqliteFile);

async function open(store, steps = migrations) {
  const database = await openDatabase(engineOf(store), steps);
  onTestFinished(database.close);
  return database;
}

async function everyRow({ reader }) {
  const tables = {};
  for (const { name } of await reader.introspection.getTables()) {
    const rows = await reader.selectFrom(name).selectAll().execute();
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}

async function backupOf(store) {
  const file = join(temporaryFolder(), 'backup');
  await backUp(store, file);
  return file;
}

const MOVES = ON_POSTGRES
  ? [
      ['sqlite', 'postgres'],
      ['postgres', 'postgres'],
      ['postgres', 'sqlite'],
    ]
  : [['sqlite', 'sqlite']];

test.each(MOVES)('every row and photo comes through from %s to %s', async (from, to) => {
  const [source, target] = [await newStore(from), await newStore(to)];
  const database = await open(source);
  await seedSample(database, Date.now());
  const user = await database.reader.selectFrom('users').select('id').executeTakeFirst();
  await uploadPhotos({ database, clock: Date.now }, user, 11);
  await restore(await backupOf(source), target);

  const restored = await open(target);
  const rows = await everyRow(restored);
  expect(rows).toEqual(await everyRow(database));
  expect(rows.pictures.length).toBeGreaterThan(10);
  expect((await verifyTrail(restored.reader)).head.seq).toBeGreaterThan(0);
  await expect(restored.write((db) => db.deleteFrom('auditEntries').execute())).rejects.toThrow(
    'Audit entries',
  );
  await expect(restored.write((db) => db.deleteFrom('sites').execute())).rejects.toThrow(/foreign key/i);
});

test('a backup taken amid punches holds each with its receipt', async () => {
  const [source, target] = [await newStore(), await newStore()];
  const { admin } = await startServer({ engine: engineOf(source) });
  await admin.punch('in');
  let isBackingUp = true;
  const backingUp = backupOf(source).finally(() => (isBackingUp = false));
  while (isBackingUp) expect((await admin.punch('out')).status).toBe(200);
  await restore(await backingUp, target);
  const { punches, receipts } = await everyRow(await open(target));
  expect(punches.length).toBeGreaterThan(0);
  expect(receipts).toHaveLength(punches.length);
});

test('nothing is overwritten, and a damaged or newer backup is refused', async () => {
  const [source, target] = [await newStore(), await newStore()];
  await expect(backupOf(source)).rejects.toThrow('no organisation');
  await startServer({ engine: engineOf(source) });
  const file = await backupOf(source);
  await expect(backUp(source, file)).rejects.toThrow('already exists');
  await expect(restore(file, source)).rejects.toThrow('already');

  for (const bytes of ['', 'plain words', readFileSync(file).subarray(0, 100_000)]) {
    writeFileSync(`${file}.bad`, bytes);
    await expect(restore(`${file}.bad`, target)).rejects.toThrow('is damaged, or is not a backup');
  }
  new Sqlite(file).exec("insert into migrations values ('9999-future')").close();
  await expect(restore(file, target)).rejects.toThrow('newer version');
  expect(readdirSync(join(target.sqliteFile, '..'))).toEqual([]);
});
