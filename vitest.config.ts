import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { postgresPrograms } from './server/src/testing/postgres-programs.ts';

const resolve = { alias: { '@/': fileURLToPath(new URL('mobile/', import.meta.url)) } };
// Every test makes its own server and database, so files can share loaded modules.
const shared = {
  testTimeout: 120_000,
  hookTimeout: 60_000,
  isolate: false,
  unstubEnvs: true,
  restoreMocks: true,
};

// One engine alone: `vitest run --project sqlite`, or `--project postgres`.
const sqlite = {
  resolve,
  // Screen tests end in .tsx, and run under Jest's iOS and Android presets.
  test: { ...shared, name: 'sqlite', include: ['{core,server,mobile,portal,formats}/**/*.test.ts'] },
};
const postgres = {
  resolve,
  test: {
    ...shared,
    name: 'postgres',
    include: ['server/**/*.test.ts'],
    globalSetup: 'server/src/testing/postgres-cluster.ts',
  },
};

const hasPostgres = postgresPrograms() !== null;
if (!hasPostgres && process.env.CI) throw new Error('CI must test on PostgreSQL, which is not installed.');
if (!hasPostgres) console.warn('PostgreSQL is not installed, so the server is tested on SQLite alone.');

export default defineConfig({ test: { projects: hasPostgres ? [sqlite, postgres] : [sqlite] } });
