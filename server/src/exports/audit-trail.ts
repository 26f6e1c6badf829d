import type { AuditEntry, AuditFilter } from '@workforce/core/audit';
import { loadAuditPage } from '../audit/queries';
import type { Context } from '../http/api';
import { type Cell, wallClock } from './csv';

const ENTRIES_PER_PAGE = 200;

const COLUMNS: Record<string, (entry: AuditEntry, zone: string) => Cell> = {
  seq: (entry) => entry.seq,
  at: (entry, zone) => wallClock(entry.at, zone),
  action: (entry) => entry.action,
  person: (entry) => entry.userName,
  actor: (entry) => entry.actorName,
  source: (entry) => entry.after.source,
  kindBefore: (entry) => entry.before?.kind,
  timeBefore: (entry, zone) => wallClock(entry.before?.at, zone),
  kindAfter: (entry) => entry.after.kind,
  timeAfter: (entry, zone) => wallClock(entry.after.at, zone),
  counts: ({ after }) => String(!after.voided && after.supersededBy === null),
  reason: (entry) => entry.reason,
  phoneAt: (entry, zone) => wallClock(entry.phoneAt, zone),
  punchId: (entry) => entry.punchId,
  userId: (entry) => entry.userId,
  actorId: (entry) => entry.actorId,
  hash: (entry) => entry.hash,
};

export const AUDIT_HEADER = Object.keys(COLUMNS);

/** Newest first. */
export async function* auditPages(
  context: Pick<Context, 'db' | 'setup'>,
  filter: AuditFilter,
): AsyncGenerator<Cell[][]> {
  const { timezone } = context.setup.org;
  let before: number | undefined;
  do {
    const { entries, next } = await loadAuditPage(context, { ...filter, before, limit: ENTRIES_PER_PAGE });
    yield entries.map((entry) => Object.values(COLUMNS).map((cellOf) => cellOf(entry, timezone)));
    before = next ?? undefined;
  } while (before !== undefined);
}
