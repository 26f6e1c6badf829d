import { sql } from 'kysely';
import type { z } from 'zod';
import type { Db, Tables } from '../database/tables';
import type { Api, Context } from './api';
import { idParams, parseOrRefuse } from './fields';
import { againstRules, notFound, type Refused } from './refusal';

/** A column that can refer to a record, and what to call its rows in a refusal. */
type Use = {
  [Table in keyof Tables]: [table: Table, column: keyof Tables[Table] & string, called: string];
}[keyof Tables];

interface AdminResource<Schema extends z.ZodObject, Item> {
  /** As in `/admin/KIND/:id`. */
  kind: string;
  noun: string;
  /** With no `.default()`: one would overwrite a stored value on every update. */
  schema: Schema;
  defaults?: Partial<z.input<Schema>>;
  /** Every record, or only the one with this id. */
  list: (db: Db, id?: string) => Promise<Item[]>;
  save: (
    context: Context,
    record: z.output<Schema> & { id: string },
    before: Item | undefined,
  ) => Promise<void>;
  usedBy?: Use[];
  remove: (context: Context, record: Item) => Promise<unknown>;
}

/** SQLite's and PostgreSQL's. */
const FOREIGN_KEY_CODES = ['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'];

const inUse = (noun: string, usedBy: string, field?: string): Refused =>
  againstRules('in_use', `This ${noun} cannot be deleted, because ${usedBy} refer to it.`, { field });

async function refuseIfUsed(db: Db, noun: string, id: string, uses: readonly Use[]): Promise<void> {
  for (const [table, column, called] of uses) {
    const { rows } =
      await sql`select 1 from ${sql.table(table)} where ${sql.ref(column)} = ${id} limit 1`.execute(db);
    if (rows.length > 0) throw inUse(noun, called, table);
  }
}

/** Adds list, create-or-update and delete for one kind of configuration. An update may send only what changes. */
export function adminResource<Schema extends z.ZodObject, Item extends object>(
  api: Api,
  { kind, noun, schema, defaults, list, save, usedBy = [], remove }: AdminResource<Schema, Item>,
): void {
  const url = `/admin/${kind}/:id` as const;

  async function stored(db: Db, id: string): Promise<Item> {
    const [record] = await list(db, id);
    if (!record) throw notFound(noun);
    return record;
  }

  api.read(`/admin/${kind}`, { summary: `List every ${noun}` }, async ({ db }) => ({
    items: await list(db),
  }));

  const putRoute = { summary: `Create or update one ${noun}`, params: idParams, body: schema.partial() };
  api.configure('PUT', url, putRoute, async (context) => {
    const { db, params, body } = context;
    const [before] = await list(db, params.id);
    const fields = parseOrRefuse(schema, { ...defaults, ...before, ...body });
    await save(context, { ...fields, id: params.id }, before);
    return stored(db, params.id);
  });

  api.configure(
    'DELETE',
    url,
    { summary: `Delete one unused ${noun}`, params: idParams },
    async (context) => {
      const { db, params } = context;
      const record = await stored(db, params.id);
      await refuseIfUsed(db, noun, params.id, usedBy);
      await remove(context, record).catch((error: NodeJS.ErrnoException) => {
        throw FOREIGN_KEY_CODES.includes(error.code ?? '') ? inUse(noun, 'other records') : error;
      });
      return { id: params.id };
    },
  );
}
