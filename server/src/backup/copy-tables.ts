import { type Kysely, sql, type TableMetadata } from 'kysely';
import { type Db, ROWS_PER_INSERT } from '../database/tables';

type Row = Record<string, unknown>;
/** These copies go by what the database says it holds, so a new table needs no change here. */
type AnyDb = Kysely<Record<string, Row>>;
type PageReader = (db: Db, table: string, size: number) => AsyncIterable<Row[]>;

/** A row with bytes may hold a photo. */
const PHOTOS_PER_INSERT = 20;

const untyped = (db: Db): AnyDb => db as unknown as AnyDb;

async function* sqlitePages(db: Db, table: string, size: number): AsyncGenerator<Row[]> {
  let page: Row[] = [];
  for await (const row of untyped(db).selectFrom(table).selectAll().stream()) {
    if (page.push(row) < size) continue;
    yield page;
    page = [];
  }
  if (page.length > 0) yield page;
}

async function* postgresPages(db: Db, table: string, size: number): AsyncGenerator<Row[]> {
  await sql`declare pages no scroll cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(size)} from pages`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close pages`.execute(db);
}

async function copyRows(source: Db, target: Db, tables: TableMetadata[], pagesOf: PageReader): Promise<void> {
  for (const { name, columns } of tables.filter(({ isView }) => !isView)) {
    // Rows that a migration made. An empty table is left alone, since some refuse every delete.
    const isFilled = await untyped(target).selectFrom(name).selectAll().limit(1).executeTakeFirst();
    if (isFilled) await untyped(target).deleteFrom(name).execute();
    const holdsBytes = columns.some(({ dataType }) => dataType.toLowerCase() === 'bytea');
    for await (const rows of pagesOf(source, name, holdsBytes ? PHOTOS_PER_INSERT : ROWS_PER_INSERT)) {
      await untyped(target).insertInto(name).values(rows).execute();
    }
  }
}

/** Both are inside a transaction, and have had the same migrations. */
export async function copyToSqlite(postgres: Db, sqlite: Db): Promise<void> {
  await sql`pragma defer_foreign_keys = on`.execute(sqlite);
  await copyRows(postgres, sqlite, await sqlite.introspection.getTables(), postgresPages);
}

/** Rows refer to each other in no fixed order, so the foreign keys are taken off, and checked as they go back on. */
export async function copyToPostgres(sqlite: Db, postgres: Db): Promise<void> {
  const tables = await sqlite.introspection.getTables();
  const { rows: keys } = await sql<Record<'table' | 'name' | 'definition', string>>`
    select relname as "table", conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and pg_table_is_visible(conrelid) and relname = any(${tables.map(({ name }) => name)})
  `.execute(postgres);
  for (const { table, name } of keys) await postgres.schema.alterTable(table).dropConstraint(name).execute();
  await copyRows(sqlite, postgres, tables, sqlitePages);
  for (const { table, name, definition } of keys) {
    await sql`alter table ${sql.table(table)} add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(
      postgres,
    );
  }
  await sql`analyze ${sql.join(tables.map(({ name }) => sql.table(name)))}`.execute(postgres);
}
