import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { openDatabase } from '../database/database';
import { postgresEngine, sqliteEngine } from '../database/engines';
import type { Db, Migrations } from '../database/tables';
import { migrations } from '../features';
import { copyToSqlite } from './copy-tables';
import { publish, withStagingFile } from './staging';

/** Where an organisation is kept: PostgreSQL if there is an address, else the SQLite file. */
export interface Store {
  sqliteFile: string;
  databaseUrl: string | undefined;
}

const nothingIn = (place: string): Error => new Error(`There is no organisation to back up in ${place}.`);

function snapshotSqlite(source: string, file: string): void {
  if (!existsSync(source)) throw nothingIn(dirname(source));
  const connection = new Sqlite(source, { fileMustExist: true });
  try {
    const hasTables = connection.prepare("select 1 from sqlite_schema where name = 'org'").get();
    if (!hasTables || !connection.prepare('select 1 from org').get()) throw nothingIn(dirname(source));
    connection.prepare('vacuum into ?').run(file);
  } finally {
    connection.close();
  }
}

async function appliedMigrations(db: Db): Promise<Migrations> {
  const applied = await db.selectFrom('migrations').select('name').execute();
  const steps = applied.map(({ name }) => {
    const step = migrations[name];
    if (!step) throw new Error('This database was written by a newer version. Back it up with that version.');
    return [name, step] as const;
  });
  return Object.fromEntries(steps);
}

async function snapshotPostgres(url: string, file: string): Promise<void> {
  const { reader } = postgresEngine(url);
  await reader
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (source) => {
      const { rows } = await sql`select 1 where to_regclass('org') is not null`.execute(source);
      if (rows.length === 0 || !(await source.selectFrom('org').select('id').executeTakeFirst()))
        throw nothingIn('the database at DATABASE_URL');
      const copy = await openDatabase(sqliteEngine(file), await appliedMigrations(source));
      await copy.write((target) => copyToSqlite(source, target)).finally(copy.close);
    })
    .finally(() => reader.destroy());
}

/**
 * Writes one moment of the whole organisation as a SQLite file, from either engine. It neither holds up
 * writes nor migrates the source, so a backup taken before an upgrade still suits the old version.
 */
export async function backUp({ sqliteFile, databaseUrl }: Store, destination: string): Promise<void> {
  if (existsSync(destination)) throw new Error(`${destination} already exists. Choose another name.`);
  if (!existsSync(dirname(destination))) throw new Error(`There is no folder ${dirname(destination)}.`);
  await withStagingFile(destination, async (staged) => {
    if (databaseUrl) await snapshotPostgres(databaseUrl, staged);
    else snapshotSqlite(sqliteFile, staged);
    publish(staged, destination);
  });
}
