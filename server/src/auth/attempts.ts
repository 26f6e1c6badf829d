import { MINUTE_MS, toInstant } from '@workforce/core/dates';
import type { Db } from '../database/tables';
import { Refused } from '../http/refusal';
import { hashOf } from './tokens';

const WINDOW_MIN = 15;
const MAX_FAILURES = { nameAtAddress: 10, name: 100, address: 300 };

export interface Attempt {
  name: string;
  address: string;
  /** The stored one. Whoever forgot a password has usually locked themselves out, so a new one starts afresh. */
  passwordHash?: string;
}

/** Hashed, because people type passwords into the name field. */
function keysOf({ name, address, passwordHash }: Attempt): Record<keyof typeof MAX_FAILURES, string> {
  return {
    nameAtAddress: hashOf(JSON.stringify([name, address, passwordHash])),
    name: hashOf(JSON.stringify([name, null, passwordHash])),
    address: hashOf(JSON.stringify([null, address])),
  };
}

async function countOne(db: Db, key: string, now: number): Promise<number> {
  await db
    .deleteFrom('signInAttempts')
    .where('key', '=', key)
    .where('expiresAt', '<=', toInstant(now))
    .execute();
  const { count } = await db
    .insertInto('signInAttempts')
    .values({ key, count: 1, expiresAt: toInstant(now + WINDOW_MIN * MINUTE_MS) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ count: eb('signInAttempts.count', '+', 1) })),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return count;
}

/**
 * Counts an attempt as failed before its password is checked, so that parallel guesses count too. A busy
 * address loses only second tries: a crew behind one router can always sign in with the right password.
 */
export async function countAttempt(db: Db, attempt: Attempt, now: number): Promise<void> {
  const keys = keysOf(attempt);
  const tries = await countOne(db, keys.nameAtAddress, now);
  const nameIsUnderAttack = (await countOne(db, keys.name, now)) > MAX_FAILURES.name;
  const addressIsGuessing = (await countOne(db, keys.address, now)) > MAX_FAILURES.address;
  if (tries > MAX_FAILURES.nameAtAddress || nameIsUnderAttack || (addressIsGuessing && tries > 1)) {
    throw new Refused(
      429,
      'too_many_attempts',
      `Too many failed attempts. Try again in ${WINDOW_MIN} minutes.`,
    );
  }
}

export async function forgiveAttempt(db: Db, attempt: Attempt): Promise<void> {
  const keys = keysOf(attempt);
  await db.deleteFrom('signInAttempts').where('key', '=', keys.nameAtAddress).execute();
  await db
    .updateTable('signInAttempts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('key', 'in', [keys.name, keys.address])
    .execute();
}
