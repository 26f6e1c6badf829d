import { type Db, type Migrations, primaryKey } from './tables';

declare module './tables' {
  interface Tables {
    migrations: { name: string };
  }
}

/** Runs inside a write: Kysely's own migrator uses no transaction on SQLite, so a crash could leave half a schema. */
export async function migrate(db: Db, migrations: Migrations): Promise<void> {
  await db.schema.createTable('migrations').ifNotExists().addColumn('name', 'text', primaryKey).execute();
  const applied = (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
  const unknown = applied.find((name) => !(name in migrations));
  if (unknown) {
    throw new Error(
      `This database was written by a newer version of Workforce Attendance (it has the step "${unknown}"). ` +
        'Nothing was changed. Install that version or a later one.',
    );
  }
  for (const name of Object.keys(migrations).sort()) {
    if (applied.includes(name)) continue;
    await migrations[name]?.up(db);
    await db.insertInto('migrations').values({ name }).execute();
  }
}
