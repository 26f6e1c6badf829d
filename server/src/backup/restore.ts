import { chmodSync, copyFileSync, existsSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { type Database, openDatabase } from '../database/database';
import { isDiskFull, postgresEngine, sqliteEngine } from '../database/engines';
import { migrations } from '../features';
import type { Store } from './back-up';
import { copyToPostgres } from './copy-tables';
import { publish, withStagingFile } from './staging';

function isWholeBackup(file: string): boolean {
  const connection = new Sqlite(file);
  try {
    const hasOrganisation = connection.prepare('select 1 from org, migrations').get() !== undefined;
    return hasOrganisation && connection.pragma('integrity_check', { simple: true }) === 'ok';
  } catch (error) {
    if (isDiskFull(error)) throw error;
    return false;
  } finally {
    connection.close();
  }
}

async function fillPostgres(backup: Database, url: string): Promise<void> {
  const target = await openDatabase(postgresEngine(url), migrations);
  await target
    .write(async (db) => {
      if (await db.selectFrom('org').select('id').executeTakeFirst())
        throw new Error(
          'The database at DATABASE_URL already holds an organisation. Restore into a new one.',
        );
      await copyToPostgres(backup.reader, db);
    })
    .finally(target.close);
}

/** Restores whole or not at all, never over an organisation, and leaves the backup as it is. */
export async function restore(source: string, { sqliteFile, databaseUrl }: Store): Promise<void> {
  if (!existsSync(source)) throw new Error(`There is no file ${source}.`);
  // The newest writes of a database in use are in its log, which a copy of the file would leave behind.
  if (existsSync(`${source}-wal`))
    throw new Error(`${source} is in use. Restore a file made by "workforce backup".`);
  // A log left by another database would be replayed into this one.
  const inTheWay = databaseUrl ? undefined : [sqliteFile, `${sqliteFile}-wal`].find(existsSync);
  if (inTheWay) throw new Error(`${inTheWay} already exists. Restore into a new folder.`);

  await withStagingFile(sqliteFile, async (staged) => {
    copyFileSync(source, staged);
    chmodSync(staged, 0o600);
    if (!isWholeBackup(staged))
      throw new Error(`${source} is damaged, or is not a backup. Nothing was changed.`);
    const backup = await openDatabase(sqliteEngine(staged), migrations);
    if (databaseUrl) return fillPostgres(backup, databaseUrl).finally(backup.close);
    await backup.close();
    publish(staged, sqliteFile);
  });
}
