import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { postgresEngine } from '../database/engines';
import { administer, MIGRATED_TEMPLATE } from './postgres-cluster';
import { urlOf } from './postgres-programs';
import { createTestServer } from './test-server';

const socketFolder = inject('postgresSocket');

export const ON_POSTGRES = socketFolder !== undefined;

/** A folder that goes with the test. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'workforce-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The address of a PostgreSQL database that goes with the test. Undefined in the SQLite run. */
export async function temporaryDatabaseUrl({ migrated = true } = {}) {
  if (!ON_POSTGRES) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(
    socketFolder,
    `create database ${name} template ${migrated ? MIGRATED_TEMPLATE : 'template0'}`,
  );
  onTestFinished(() => administer(socketFolder, `drop database ${name} with (force)`));
  return urlOf(socketFolder, name);
}

/** A test server on the engine under test, which closes with the test. */
export async function startServer({ engine, ...options } = {}) {
  const url = engine ? undefined : await temporaryDatabaseUrl();
  const server = await createTestServer({ ...options, engine: url ? postgresEngine(url) : engine });
  onTestFinished(server.close);
  return server;
}
