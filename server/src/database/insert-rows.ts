import { inChunks } from '@workforce/core/collections';
import { CompiledQuery, type Insertable } from 'kysely';
import { type Db, ROWS_PER_INSERT, type Tables } from './tables';

const statementsByEngine = new WeakMap<object, Map<string, string>>();

/** Building the SQL costs more than running it, so the two lengths that recur are kept. */
function statementFor(db: Db, table: keyof Tables, columns: readonly string[], rowCount: number): string {
  const { adapter } = db.getExecutor();
  let statements = statementsByEngine.get(adapter);
  if (!statements) statementsByEngine.set(adapter, (statements = new Map()));
  const shape = `${table} ${rowCount} ${columns.join()}`;
  let statement = statements.get(shape);
  if (!statement) {
    const blank = Object.fromEntries(columns.map((column) => [column, '']));
    statement = db.insertInto(table).values(Array(rowCount).fill(blank)).compile().sql;
    if (rowCount === 1 || rowCount === ROWS_PER_INSERT) statements.set(shape, statement);
  }
  return statement;
}

/** Inserts any number of rows, which must all have the same columns. */
export async function insertRows<Name extends keyof Tables>(
  db: Db,
  table: Name,
  rows: readonly Insertable<Tables[Name]>[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  for (const chunk of inChunks<Record<string, unknown>>(rows, ROWS_PER_INSERT)) {
    const values = [];
    for (const row of chunk) for (const column of columns) values.push(row[column]);
    await db.executeQuery(CompiledQuery.raw(statementFor(db, table, columns, chunk.length), values));
  }
}
