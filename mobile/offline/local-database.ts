import { SCHEMA_STEPS } from './schema';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
}

export class NewerDatabaseError extends Error {}

/** All access waits in one line: expo-sqlite lets overlapping transactions run into each other. */
export class LocalDatabase {
  private line: Promise<unknown> = Promise.resolve();

  private constructor(private readonly connection: SqlConnection) {}

  static async open(connection: SqlConnection): Promise<LocalDatabase> {
    await connection.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON',
    );
    const database = new LocalDatabase(connection);
    const [stored] = await database.all<{ user_version: number }>('PRAGMA user_version');
    const version = stored?.user_version ?? 0;
    if (version > SCHEMA_STEPS.length) throw new NewerDatabaseError();
    if (version < SCHEMA_STEPS.length) {
      const steps = [...SCHEMA_STEPS.slice(version), `PRAGMA user_version = ${SCHEMA_STEPS.length};`];
      await database.transaction((sql) => sql.execAsync(steps.join('\n')));
    }
    return database;
  }

  all<Row>(statement: string, values: SqlValue[] = []): Promise<Row[]> {
    return this.inLine(() => this.connection.getAllAsync<Row>(statement, values));
  }

  async run(statement: string, values: SqlValue[] = []): Promise<void> {
    await this.inLine(() => this.connection.runAsync(statement, values));
  }

  transaction<Result>(work: (sql: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.inLine(async () => {
      await this.connection.execAsync('BEGIN IMMEDIATE');
      try {
        const result = await work(this.connection);
        await this.connection.execAsync('COMMIT');
        return result;
      } catch (error) {
        // A full disk has already ended the transaction, and the first error names the cause.
        await this.connection.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }

  /** Runs the work while no statement or transaction is under way. */
  inLine<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.line.then(work);
    this.line = result.catch(() => undefined);
    return result;
  }
}
