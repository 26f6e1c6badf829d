import { hash } from 'node:crypto';
import type { Receipted, WriteBody } from '@workforce/core/api';
import { compiledOnce } from '../database/compiled';
import type { Database } from '../database/database';
import { isDuplicateKey } from '../database/engines';
import { type Db, type Migrations, refersTo, required, type Tables } from '../database/tables';
import { againstRules, Refused } from './refusal';

export const receiptMigrations: Migrations = {
  '0030-receipts': {
    async up(db) {
      await db.schema
        .createTable('receipts')
        .addColumn('userId', 'text', refersTo('users'))
        .addColumn('id', 'text', required)
        .addColumn('fingerprint', 'text', required)
        .addColumn('status', 'integer', required)
        .addColumn('reply', 'text', required)
        .addPrimaryKeyConstraint('receipts_key', ['userId', 'id'])
        .execute();
    },
  },
};

export interface Answer {
  status: number;
  /** JSON. */
  reply: string;
}

interface Attempt {
  userId: string;
  path: string;
  body: WriteBody;
}

const findReceipt = compiledOnce((db, { userId, id }: Record<'userId' | 'id', string>) =>
  db
    .selectFrom('receipts')
    .select(['fingerprint', 'status', 'reply'])
    .where('userId', '=', userId)
    .where('id', '=', id),
);

const insertReceipt = compiledOnce((db, { userId, id, fingerprint, status, reply }: Tables['receipts']) =>
  db.insertInto('receipts').values({ userId, id, fingerprint, status, reply }),
);

const idConflict = (): Refused => againstRules('id_conflict', 'This id was already used for something else.');

/** A null field means the same as a missing one. */
function inKeyOrder(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(inKeyOrder);
  const ordered: Record<string, unknown> = {};
  for (const key of Object.keys(value).sort())
    ordered[key] = inKeyOrder(value[key as keyof object]) ?? undefined;
  return ordered;
}

function fingerprintOf({ path, body }: Attempt): string {
  return hash('sha256', path + JSON.stringify(inKeyOrder({ ...body, sentAt: null })), 'base64url');
}

/** Gives a write its effect once. A repeat gets the first answer, be it a reply or a refusal. */
export async function writeOnce(
  database: Database,
  attempt: Attempt,
  effect: (db: Db) => Promise<object>,
): Promise<Answer> {
  const { userId } = attempt;
  const { id } = attempt.body;
  const fingerprint = fingerprintOf(attempt);

  const firstAnswerOr = (answerWith: (db: Db) => Promise<Answer>): Promise<Answer> =>
    database.write(async (db) => {
      const [receipt] = await findReceipt(db, { userId, id });
      if (receipt && receipt.fingerprint !== fingerprint) throw idConflict();
      if (receipt) return receipt;
      const answer = await answerWith(db);
      await insertReceipt(db, { userId, id, fingerprint, ...answer });
      return answer;
    });

  try {
    return await firstAnswerOr(async (db) => {
      const reply: Receipted = { ...(await effect(db)), receipt: id };
      return { status: 200, reply: JSON.stringify(reply) };
    });
  } catch (error) {
    if (isDuplicateKey(error)) throw idConflict();
    // A missing photo can be sent again, so that refusal is not the write's last word.
    if (!(error instanceof Refused) || error.details.missingMedia) throw error;
    return firstAnswerOr(async () => ({ status: error.status, reply: JSON.stringify(error.body) }));
  }
}
