import { indexById } from '@workforce/core/collections';
import { afterPunch, type Crew, type CrewFacts, type Standing, standingOf } from '@workforce/core/crew';
import { MINUTE_MS, SECOND_MS, wholeMinutes } from '@workforce/core/dates';
import type { AppConfig } from '@workforce/core/organisation';
import type { PunchFacts } from '@workforce/core/stays';
import { useMemo } from 'react';
import { changeIn } from '@/app/audit/punch-writes';
import { type ReadStatus, useRead } from '@/hooks/api/reads';
import { isItemOf, useUnreflected } from '@/hooks/api/writes';
import { useConfig } from '@/hooks/auth/use-account';
import { useNow } from '@/hooks/use-now';
import type { OutboxItem } from '@/offline/outbox';
import { crewPunchWrite, outcomesOf } from './crew-write';

export const CREW_PATH = '/crew';
const POLL_MS = 30 * SECOND_MS;

export interface Member extends CrewFacts, Standing {
  /** A write about them is still on this phone. */
  isQueued: boolean;
}

/** Whom a write is about, with the punch that it adds. An edit or a void shows once the server has answered. */
function effectsOf(
  item: OutboxItem,
  actorId: string,
): { userId: string; added: Pick<PunchFacts, 'kind' | 'at' | 'source'> | null }[] {
  if (isItemOf(crewPunchWrite, item)) {
    return outcomesOf(item).map(({ id, skip }) => ({ userId: id, added: skip ? null : item.payload }));
  }
  const change = changeIn(item, actorId);
  return change ? [{ userId: change.after.userId, added: change.before ? null : change.after }] : [];
}

function withUnsent(
  crew: Crew | undefined,
  items: OutboxItem[],
  { org, user }: AppConfig,
  now: number,
): Member[] {
  const facts = indexById<CrewFacts>(crew?.members ?? []);
  const queued = new Set<string>();
  for (const item of items) {
    for (const { userId, added } of effectsOf(item, user.id)) {
      const known = facts.get(userId);
      if (known && added) facts.set(userId, afterPunch(known, added, org));
      if (item.state === 'queued') queued.add(userId);
    }
  }
  return [...facts.values()].map((each) => ({
    ...each,
    ...standingOf(each, org, now),
    isQueued: queued.has(each.id),
  }));
}

/** The server's last word on the crew, with this phone's unsent punches and the time since laid over it. */
export function useCrew(): { members: Member[]; read: ReadStatus } {
  const config = useConfig();
  const minute = wholeMinutes(useNow());
  const read = useRead<Crew>(CREW_PATH, { pollMs: POLL_MS });
  const unreflected = useUnreflected(read);
  const members = useMemo(
    () => withUnsent(read.data, unreflected, config, minute * MINUTE_MS),
    [read.data, unreflected, config, minute],
  );
  return { members, read };
}
