import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { TokenPair } from '@workforce/core/api';
import { DAY_MS, MINUTE_MS, toInstant } from '@workforce/core/dates';
import { insertRows } from '../database/insert-rows';
import type { Db } from '../database/tables';

const ACCESS_LIFE_MS = 15 * MINUTE_MS;
const REFRESH_LIFE_MS = 180 * DAY_MS;

export const hashOf = (secret: string): string => hash('sha256', secret, 'base64url');

const newToken = (): string => randomBytes(32).toString('base64url');

interface Grant {
  userId: string;
  signInId: string;
  parentHash: string | null;
}

async function issueTokens(db: Db, grant: Grant, now: number): Promise<TokenPair> {
  const pair = { accessToken: newToken(), refreshToken: newToken() };
  await insertRows(db, 'tokens', [
    {
      ...grant,
      accessHash: hashOf(pair.accessToken),
      refreshHash: hashOf(pair.refreshToken),
      accessExpiresAt: toInstant(now + ACCESS_LIFE_MS),
      refreshExpiresAt: toInstant(now + REFRESH_LIFE_MS),
    },
  ]);
  return pair;
}

export function startSignIn(db: Db, userId: string, now: number): Promise<TokenPair> {
  return issueTokens(db, { userId, signInId: randomUUID(), parentHash: null }, now);
}

/** A refresh token works until one of its successors has been used, because a reply can be lost. */
export async function refreshSignIn(db: Db, refreshToken: string, now: number): Promise<TokenPair | null> {
  const usedHash = hashOf(refreshToken);
  const used = await db
    .updateTable('tokens')
    .set({ refreshExpiresAt: toInstant(now + REFRESH_LIFE_MS) })
    .where('refreshHash', '=', usedHash)
    .where('refreshExpiresAt', '>', toInstant(now))
    .returning(['userId', 'signInId'])
    .executeTakeFirst();
  if (!used) return null;
  await db
    .deleteFrom('tokens')
    .where('userId', '=', used.userId)
    .where('signInId', '=', used.signInId)
    .where('refreshHash', '!=', usedHash)
    .where('parentHash', 'is distinct from', usedHash)
    .execute();
  return issueTokens(db, { ...used, parentHash: usedHash }, now);
}

/** Ends the sign-in that this refresh token belongs to. */
export async function endSignIn(db: Db, refreshToken: string): Promise<void> {
  const signIn = db
    .selectFrom('tokens')
    .select(['userId', 'signInId'])
    .where('refreshHash', '=', hashOf(refreshToken));
  const ended = await signIn.executeTakeFirst();
  if (ended)
    await db
      .deleteFrom('tokens')
      .where((eb) => eb.and(ended))
      .execute();
}

export async function endSignIns(db: Db, userId: string, exceptSignInId = ''): Promise<void> {
  await db
    .deleteFrom('tokens')
    .where('userId', '=', userId)
    .where('signInId', '!=', exceptSignInId)
    .execute();
}
