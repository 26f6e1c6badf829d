import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, type SqliteDatabase, SqliteDialect, type SqliteStatement } from 'kysely';
import pg from 'pg';
import type { Db, Tables } from './tables';

export type EngineName = 'sqlite' | 'postgres';

export interface Engine {
  name: EngineName;
  reader: Db;
  writer: Db;
  beginStatements: string[];
}

export const IN_MEMORY = ':memory:';

const MAX_CACHED_STATEMENTS = 500;
const WRITE_LOCK_KEY = 7_301_001;
const CONNECT_WITHIN_MS = 30_000;

/** A server that freezes while it holds the lock is cut off, so that the others can go on. */
const TAKE_WRITE_LOCK = `select pg_advisory_xact_lock(${WRITE_LOCK_KEY}), set_config('idle_in_transaction_session_timeout', '60s', true)`;

/** The driver builds each row's object key by key in native code, which is slower than copying a blank one. */
function withFastRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map((name) => [name, null]));
  function toRow(values: unknown): object {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = (values as unknown[])[index]));
    return row;
  }
  statement.raw();
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    all: (parameters) => statement.all(parameters).map(toRow),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

function openSqlite(file: string): SqliteDatabase {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Kysely prepares each query afresh, which costs more than running most of ours.
  const statements = new Map<string, SqliteStatement>();
  const prepare = (sql: string): SqliteStatement => {
    let statement = statements.get(sql);
    if (!statement) {
      // A cached `select *` would keep the columns that its table used to have.
      if (statements.size >= MAX_CACHED_STATEMENTS || /^\s*(alter|drop) /i.test(sql)) statements.clear();
      statement = withFastRows(connection.prepare(sql));
      statements.set(sql, statement);
    }
    return statement;
  };
  return { prepare, close: () => connection.close() };
}

/** Opened at its first query, because Kysely never closes a connection that it has not used. */
const connectSqlite = (file: string): Db =>
  new Kysely<Tables>({ dialect: new SqliteDialect({ database: async () => openSqlite(file) }) });

export function sqliteEngine(file: string): Engine {
  const writer = connectSqlite(file);
  // A second connection reads while a commit is being gathered, and sees none of it.
  const reader = file === IN_MEMORY ? writer : connectSqlite(file);
  return { name: 'sqlite', reader, writer, beginStatements: ['begin immediate'] };
}

function connectPostgres(connectionString: string, max: number): Db {
  const types = new pg.TypeOverrides();
  // Counts come back as 64-bit integers, which pg would hand over as text.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    max,
    types,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_WITHIN_MS,
  });
  // The pool replaces a broken connection; with no listener, its error would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export function postgresEngine(url: string): Engine {
  if (!/^postgres(ql)?:\/\//.test(url)) throw new Error('DATABASE_URL must begin with postgresql://.');
  return {
    name: 'postgres',
    reader: connectPostgres(url, 10),
    writer: connectPostgres(url, 1),
    beginStatements: ['begin isolation level read committed', TAKE_WRITE_LOCK],
  };
}

const hasCode =
  (...codes: string[]) =>
  (error: unknown): boolean =>
    error instanceof Error && 'code' in error && codes.includes(String(error.code));

export const isDuplicateKey = hasCode('SQLITE_CONSTRAINT_PRIMARYKEY', 'SQLITE_CONSTRAINT_UNIQUE', '23505');

/** SQLite's codes, PostgreSQL's and the file system's. */
export const isDiskFull = hasCode('SQLITE_FULL', 'SQLITE_IOERR_SHMSIZE', '53100', 'ENOSPC', 'EDQUOT');
