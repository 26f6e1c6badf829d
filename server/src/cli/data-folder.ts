import { chmodSync, existsSync, mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { type Database, openDatabase } from '../database/database';
import { postgresEngine, sqliteEngine } from '../database/engines';
import { migrations } from '../features';

export interface DataOptions {
  data: string;
}

export const sqliteFileIn = (folder: string): string => join(folder, 'workforce.sqlite');

export function makePrivateFolder(folder: string): void {
  mkdirSync(folder, { recursive: true });
  // A folder that holds other things, such as /tmp, is not ours to close. Our own files are private in any case.
  if (readdirSync(folder).length === 0) chmodSync(folder, 0o700);
}

/** Opens the folder's SQLite file, or PostgreSQL where an address is given. Makes what is missing. */
export function openData(folder: string, databaseUrl = process.env.DATABASE_URL): Promise<Database> {
  makePrivateFolder(folder);
  return openDatabase(
    databaseUrl ? postgresEngine(databaseUrl) : sqliteEngine(sqliteFileIn(folder)),
    migrations,
  );
}

export async function holdings({ reader }: Database): Promise<'nothing' | 'sample' | 'organisation'> {
  const org = await reader.selectFrom('org').select('isSample').executeTakeFirst();
  if (!org) return 'nothing';
  return org.isSample ? 'sample' : 'organisation';
}

export async function openOrganisation(folder: string): Promise<Database> {
  const missing = new Error(`There is no organisation in ${folder}. Make one with "workforce init".`);
  if (!process.env.DATABASE_URL && !existsSync(sqliteFileIn(folder))) throw missing;
  const database = await openData(folder);
  if ((await holdings(database)) !== 'nothing') return database;
  await database.close();
  throw missing;
}
