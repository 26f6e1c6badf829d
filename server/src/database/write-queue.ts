import { setImmediate, setTimeout } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import type { Db } from './tables';

const MAX_WRITES_PER_COMMIT = 200;
const ENOUGH_FOR_A_COMMIT = 8;
const GATHER_MS = 10;

interface WaitingWrite {
  /** Resolves to the function that hands the result over, which is called only after the commit. */
  run: (db: Db) => Promise<() => void>;
  fail: (error: unknown) => void;
}

const execute = (db: Db, statement: string): Promise<unknown> =>
  db.executeQuery(CompiledQuery.raw(statement));

async function runInSavepoint(db: Db, write: WaitingWrite): Promise<() => void> {
  await execute(db, 'savepoint one_write');
  const settle = await write.run(db).catch(async (error: unknown) => {
    // A full disk ends the whole transaction, and the savepoint with it.
    await execute(db, 'rollback to one_write').catch(() => Promise.reject(error));
    return () => write.fail(error);
  });
  await execute(db, 'release one_write');
  return settle;
}

/**
 * Runs writes one at a time, so a check and the change that depends on it cannot race. Writes that wait
 * together share one commit, and so one flush to disk; each still applies whole or not at all.
 */
export class WriteQueue {
  private readonly waiting: WaitingWrite[] = [];
  private wasShared = false;
  private draining: Promise<void> | null = null;

  constructor(
    private readonly writer: Db,
    /** Opens a transaction that holds the database's one write lock. */
    private readonly beginStatements: readonly string[],
  ) {}

  add<Result>(job: (db: Db) => Promise<Result>): Promise<Result> {
    return new Promise((resolve, fail) => {
      const run = async (db: Db): Promise<() => void> => {
        const result = await job(db);
        return () => resolve(result);
      };
      this.waiting.push({ run, fail });
      this.draining ??= this.drain();
    });
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  /** While many phones write, a commit waits a moment for company. A lone writer never waits. */
  private async gather(): Promise<void> {
    const until = performance.now() + (this.wasShared ? GATHER_MS : 0);
    await setImmediate();
    while (this.waiting.length < ENOUGH_FOR_A_COMMIT && performance.now() < until) await setTimeout(1);
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) {
      await this.gather();
      const batch = this.waiting.splice(0, MAX_WRITES_PER_COMMIT);
      this.wasShared = batch.length > 1;
      try {
        const settlers = await this.writer.connection().execute((db) => this.commit(db, batch));
        for (const settle of settlers) settle();
      } catch (error) {
        for (const write of batch) write.fail(error);
      }
    }
    this.draining = null;
  }

  private async commit(db: Db, batch: readonly WaitingWrite[]): Promise<(() => void)[]> {
    try {
      for (const statement of this.beginStatements) await execute(db, statement);
      const settlers = [];
      for (const write of batch) settlers.push(await runInSavepoint(db, write));
      await execute(db, 'commit');
      return settlers;
    } catch (error) {
      // The engine may have rolled back by itself, and the first error is the one that names the cause.
      await execute(db, 'rollback').catch(() => undefined);
      throw error;
    }
  }
}
