import type { Punch } from '@workforce/core/punch';
import type { Db } from '../database/tables';
import { toPunch } from '../punches/queries';
import { type ChainHead, EMPTY_CHAIN, hashEntry } from './chain';

const BATCH_SIZE = 5000;

/** What pay depends on. Selfie reviews and retention may change a punch's other fields. */
const AUDITED_FIELDS = ['userId', 'kind', 'at', 'source', 'version', 'voided', 'supersededBy'] as const;

export type Verdict = { head: ChainHead; fault?: never } | { head?: never; fault: string };

async function walkChain(db: Db, knownHash?: string): Promise<Verdict> {
  let head = EMPTY_CHAIN;
  let holdsKnownHash = knownHash === undefined || knownHash === head.hash;
  for (let isFirst = true; ; isFirst = false) {
    const batch = db.selectFrom('auditEntries').selectAll().orderBy('seq').limit(BATCH_SIZE);
    const rows = await (isFirst ? batch : batch.where('seq', '>', head.seq)).execute();
    if (rows.length === 0) break;
    for (const row of rows) {
      if (row.seq > head.seq + 1) return { fault: `Entry ${head.seq + 1} is missing.` };
      if (row.hash !== hashEntry(head.hash, row)) {
        return { fault: `Entry ${row.seq} (id ${row.id}, punch ${row.punchId}) was altered.` };
      }
      head = row;
      holdsKnownHash ||= row.hash === knownHash;
    }
  }
  if (holdsKnownHash) return { head: { seq: head.seq, hash: head.hash } };
  return {
    fault: `No entry has the hash ${knownHash}. The trail was cut short or rewritten since that was its head.`,
  };
}

async function findLostPunch(db: Db): Promise<string | null> {
  const entry = await db
    .selectFrom('auditEntries')
    .leftJoin('punches', 'punches.id', 'auditEntries.punchId')
    .select(['seq', 'punchId'])
    .where('punches.id', 'is', null)
    .orderBy('seq')
    .limit(1)
    .executeTakeFirst();
  return entry ? `Punch ${entry.punchId}, of entry ${entry.seq}, is missing.` : null;
}

/** A chain that lost its last entries still adds up. The punches that they made or changed give it away. */
async function findUnexplainedPunch(db: Db): Promise<string | null> {
  const withLastEntry = db
    .selectFrom('punches')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('auditEntries')
        .select('after')
        .whereRef('punchId', '=', 'punches.id')
        .orderBy('seq', 'desc')
        .limit(1)
        .as('recorded'),
    )
    .orderBy('id')
    .limit(BATCH_SIZE);
  for (let lastId = ''; ;) {
    const rows = await withLastEntry.where('id', '>', lastId).execute();
    if (rows.length === 0) return null;
    for (const { recorded, ...row } of rows) {
      lastId = row.id;
      if (recorded === null) {
        if (row.source === 'self' && row.version === 1 && !row.voided && !row.supersededBy) continue;
        return `An entry is missing: nothing records who made or changed punch ${row.id}.`;
      }
      const [punch, after] = [toPunch(row), JSON.parse(recorded) as Punch];
      const field = AUDITED_FIELDS.find((name) => punch[name] !== after[name]);
      if (field)
        return `An entry is missing, or punch ${row.id} was altered: its "${field}" is not as last recorded.`;
    }
  }
}

/** Finds the first fault. `knownHash` is a head that was printed earlier and kept elsewhere. */
export async function verifyTrail(db: Db, knownHash?: string): Promise<Verdict> {
  const verdict = await walkChain(db, knownHash);
  const fault = verdict.fault ?? (await findLostPunch(db)) ?? (await findUnexplainedPunch(db));
  return fault ? { fault } : verdict;
}
