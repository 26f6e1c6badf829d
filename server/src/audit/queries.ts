import type { AuditEntry, AuditFilter, AuditPage } from '@workforce/core/audit';
import { addDays, toInstant } from '@workforce/core/dates';
import type { Person } from '@workforce/core/organisation';
import type { Punch } from '@workforce/core/punch';
import { momentInZone } from '@workforce/core/zone';
import type { Db } from '../database/tables';
import type { Context } from '../http/api';
import type { AuditRow } from './tables';

export interface AuditQuery extends AuditFilter {
  /** Only entries about these people. Unset, everyone's. */
  among?: readonly string[];
  /** The `next` of the page before. */
  before?: number;
  limit: number;
}

export function toAuditEntry(row: AuditRow): AuditEntry {
  return {
    ...row,
    before: row.before === null ? null : (JSON.parse(row.before) as Punch),
    after: JSON.parse(row.after) as Punch,
  };
}

/** Newest first. It does no authorisation. */
export async function loadAuditPage(
  { db, setup }: Pick<Context, 'db' | 'setup'>,
  { among, userId, actorId, punchId, from, to, before, limit }: AuditQuery,
): Promise<AuditPage> {
  const startOf = (date: string): string => toInstant(momentInZone(date, '00:00', setup.org.timezone));
  // Finding the page by its numbers alone keeps the search inside an index.
  let page = db.selectFrom('auditEntries').select('seq');
  if (among) page = page.where('userId', 'in', among);
  if (userId) page = page.where('userId', '=', userId);
  if (actorId) page = page.where('actorId', '=', actorId);
  if (punchId) page = page.where('punchId', '=', punchId);
  if (from) page = page.where('at', '>=', startOf(from));
  if (to) page = page.where('at', '<', startOf(addDays(to, 1)));
  if (before !== undefined) {
    const last = await db
      .selectFrom('auditEntries')
      .select('at')
      .where('seq', '=', before)
      .executeTakeFirst();
    if (!last) return { entries: [], next: null };
    page = page.where((eb) => eb(eb.refTuple('at', 'seq'), '<', eb.tuple(last.at, before)));
  }
  page = page
    .orderBy('at', 'desc')
    .orderBy('seq', 'desc')
    .limit(limit + 1);
  const rows = await db
    .selectFrom('auditEntries')
    .selectAll()
    .where('seq', 'in', page)
    .orderBy('at', 'desc')
    .orderBy('seq', 'desc')
    .execute();
  const entries = rows.slice(0, limit).map(toAuditEntry);
  return { entries, next: rows.length > limit ? (entries[limit - 1]?.seq ?? null) : null };
}

/** Everyone who has made an entry about these people, or about anyone. */
export function loadActors(db: Db, among?: readonly string[]): Promise<Person[]> {
  return db
    .selectFrom('users')
    .select(['id', 'name'])
    .where((eb) => {
      const theirs = eb.selectFrom('auditEntries').select('seq').whereRef('actorId', '=', 'users.id');
      // The first test is cheap, and spares the second for all but the few who ever acted.
      return among
        ? eb.exists(theirs).and(eb.exists(theirs.where('userId', 'in', among)))
        : eb.exists(theirs);
    })
    .orderBy('name')
    .execute();
}
