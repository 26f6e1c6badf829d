import type { Engine, EngineName } from './engines';
import { migrate } from './migrate';
import type { Db, Migrations } from './tables';
import { WriteQueue } from './write-queue';

export interface Database {
  engine: EngineName;
  /** Sees only what is committed. Inside a write, use the `db` that the write is given. */
  reader: Db;
  /** Applies the job whole or not at all, and resolves once it is on disk. Jobs never overlap. */
  write: <Result>(job: (db: Db) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

export async function openDatabase(engine: Engine, migrations: Migrations): Promise<Database> {
  const { name, reader, writer, beginStatements } = engine;
  const queue = new WriteQueue(writer, beginStatements);
  const database: Database = {
    engine: name,
    reader,
    write: (job) => queue.add(job),
    async close() {
      await queue.idle();
      await reader.destroy();
      if (writer !== reader) await writer.destroy();
    },
  };
  try {
    await database.write((db) => migrate(db, migrations));
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
