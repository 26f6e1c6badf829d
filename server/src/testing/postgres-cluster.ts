import { execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { openDatabase } from '../database/database';
import { postgresEngine } from '../database/engines';
import { migrations } from '../features';
import { postgresPrograms } from './postgres-programs';

export const MIGRATED_TEMPLATE = 'migrated';

export const urlOf = (socketFolder, name) =>
  `postgresql://postgres@/${name}?host=${encodeURIComponent(socketFolder)}`;

export async function administer(socketFolder, statement) {
  const client = new pg.Client(urlOf(socketFolder, 'postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return {};
  const idOf = (option) => Number(execFileSync('id', [option, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** Vitest's global set-up: a throwaway cluster that listens only on a socket in its own folder. */
export default async function startCluster(project) {
  const folder = mkdtempSync(join(tmpdir(), 'workforce-pg-'));
  const owner = clusterOwner();
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  const run = (program, ...options) =>
    execFileSync(join(postgresPrograms(), program), ['-D', 'data', ...options], { cwd: folder, ...owner });
  function stop() {
    run('pg_ctl', 'stop', '--mode=immediate');
    rmSync(folder, { recursive: true });
  }

  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  const settings = `-k ${folder} -c listen_addresses= -c fsync=off -c full_page_writes=off -c max_connections=300`;
  run('pg_ctl', 'start', '--wait', '--log=log', '-o', settings);
  // Also on Ctrl+C or a failed migration, when Vitest runs no teardown.
  process.once('exit', stop);

  await administer(folder, `create database ${MIGRATED_TEMPLATE}`);
  await (await openDatabase(postgresEngine(urlOf(folder, MIGRATED_TEMPLATE)), migrations)).close();
  project.provide('postgresSocket', folder);
}
