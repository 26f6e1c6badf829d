import pg from 'pg';
import { openDatabase } from '../database/database';
import { postgresEngine } from '../database/engines';
import { migrations } from '../features';
import { startPostgres, urlOf } from './postgres-programs';

export const MIGRATED_TEMPLATE = 'migrated';

export async function administer(socketFolder, statement) {
  const client = new pg.Client(urlOf(socketFolder, 'postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Vitest's global set-up. */
export default async function startCluster(project) {
  const { socketFolder: folder } = startPostgres(
    '-c fsync=off -c full_page_writes=off -c max_connections=300',
  );
  await administer(folder, `create database ${MIGRATED_TEMPLATE}`);
  await (await openDatabase(postgresEngine(urlOf(folder, MIGRATED_TEMPLATE)), migrations)).close();
  project.provide('postgresSocket', folder);
}
