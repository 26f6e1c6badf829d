import type { Insertable } from 'kysely';
import type { Db, Tables } from './tables';

type TableWithId = {
  [Name in keyof Tables]: Tables[Name] extends { id: string } ? Name : never;
}[keyof Tables];

/** Inserts the row, or replaces the given columns of the one with its id. */
export async function upsert<Name extends TableWithId>(
  db: Db,
  table: Name,
  row: Insertable<Tables[Name]>,
): Promise<void> {
  // Kysely cannot follow a table name that is itself generic; the signature has checked the row.
  await db
    .insertInto(table as TableWithId)
    .values(row as never)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row as never))
    .execute();
}
