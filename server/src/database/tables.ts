import {
  type ColumnDefinitionBuilder,
  type Kysely,
  type Migration,
  type RawBuilder,
  sql,
  SqliteAdapter,
} from 'kysely';

/** Each feature adds its tables to this interface, beside the migration that makes them. */
export interface Tables {
  receipts: { userId: string; id: string; fingerprint: string; status: number; reply: string };
}

export type Db = Kysely<Tables>;

/** By name, which sets their order. A released migration never changes. */
export type Migrations = Record<string, Migration>;

/** SQLite has no booleans, so both engines store 0 or 1. Instants are stored as UTC ISO text, which sorts. */
export type Bit = 0 | 1;

export const toBit = (value: boolean): Bit => (value ? 1 : 0);

/** Keeps an insert of wide rows under both engines' limits on parameters. */
export const ROWS_PER_INSERT = 500;

type ColumnRule = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const required: ColumnRule = (column) => column.notNull();
export const primaryKey: ColumnRule = (column) => column.notNull().primaryKey();

export function refersTo(table: string): ColumnRule {
  return (column) => column.notNull().references(`${table}.id`);
}

export function mayReferTo(table: string): ColumnRule {
  return (column) => column.references(`${table}.id`);
}

/** Ends a table's definition. SQLite then stores rows in the primary key's order, so one person's share a few pages. */
export const clusteredByKey = (db: Db): RawBuilder<unknown> =>
  sql.raw(db.getExecutor().adapter instanceof SqliteAdapter ? 'without rowid' : '');
