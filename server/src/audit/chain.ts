import { createHash } from 'node:crypto';
import { insertRows } from '../database/insert-rows';
import type { Db } from '../database/tables';
import type { AuditRow } from './tables';

export type ChainHead = Pick<AuditRow, 'seq' | 'hash'>;
export type UnchainedRow = Omit<AuditRow, keyof ChainHead>;

export const EMPTY_CHAIN: ChainHead = { seq: 0, hash: '0'.repeat(64) };

/** Stored hashes depend on this list and its order, so neither may ever change. */
const HASHED_COLUMNS = [
  'seq',
  'id',
  'punchId',
  'userId',
  'actorId',
  'userName',
  'actorName',
  'action',
  'before',
  'after',
  'reason',
  'phoneAt',
  'at',
] as const;

export function hashEntry(previousHash: string, row: Omit<AuditRow, 'hash'>): string {
  const content = JSON.stringify([previousHash, ...HASHED_COLUMNS.map((column) => row[column])]);
  return createHash('sha256').update(content).digest('hex');
}

export async function loadHead(db: Db): Promise<ChainHead> {
  const last = db.selectFrom('auditEntries').select(['seq', 'hash']).orderBy('seq', 'desc').limit(1);
  return (await last.executeTakeFirst()) ?? EMPTY_CHAIN;
}

/** Runs inside a write. Writes never overlap, so the chain cannot fork. */
export async function appendEntries(db: Db, entries: readonly UnchainedRow[]): Promise<void> {
  let head = await loadHead(db);
  const rows = entries.map((entry): AuditRow => {
    const seq = head.seq + 1;
    head = { seq, hash: hashEntry(head.hash, { ...entry, seq }) };
    return { ...entry, ...head };
  });
  await insertRows(db, 'auditEntries', rows);
}
