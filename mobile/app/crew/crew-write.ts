import { i18n } from '@lingui/core';
import type { CrewPunchBody, CrewPunchResult, SkipCode } from '@workforce/core/crew';
import { placeAmongSites } from '@workforce/core/geofence';
import type { Person } from '@workforce/core/organisation';
import { newPunch } from '@workforce/core/punch';
import type { Write } from '@/hooks/api/writes';
import type { OutboxItem } from '@/offline/outbox';
import { formatDateTime, isolate, joinFacts } from '@/utils/format';

export interface Outcome extends Person {
  /** Null for someone who is punched. */
  skip: SkipCode | null;
}

/** What the phone expected. Everyone is sent all the same, because the server may know better. */
type Expected = { people: Outcome[] };

export type CrewItem = OutboxItem<CrewPunchBody, Expected, CrewPunchResult>;

export function crewPunchTitle({ kind, source }: Pick<CrewPunchBody, 'kind' | 'source'>): string {
  if (source === 'supervisor') return kind === 'in' ? i18n._('Clock in') : i18n._('Clock out');
  return kind === 'in' ? i18n._('Bulk in') : i18n._('Bulk out');
}

/** The server's result once it has answered, and until then the phone's. */
export function outcomesOf(item: CrewItem): Outcome[] {
  if (item.state !== 'sent') return item.local.people;
  const skips = new Map(item.answer.skipped.map(({ userId, code }) => [userId, code]));
  return item.local.people.map((person) => ({ ...person, skip: skips.get(person.id) ?? null }));
}

export function surprisesIn(item: CrewItem): Outcome[] {
  return outcomesOf(item).filter(({ skip }, index) => skip !== item.local.people[index]?.skip);
}

export const crewPunchWrite: Write<CrewPunchBody, Expected, CrewPunchResult> = {
  op: 'crew-punch',
  icon: 'people-outline',
  path: () => '/crew/punches',

  describe: ({ payload, local }, { org }) => ({
    title: crewPunchTitle(payload),
    detail: joinFacts(
      formatDateTime(payload.at, org.timezone, 'medium'),
      ...local.people.map(({ name }) => isolate(name)),
    ),
  }),

  amendTimeline({ userId, config, punches, queued }, item) {
    if (item.state === 'sent') {
      const stored = item.answer.created.find((punch) => punch.userId === userId);
      if (stored && !punches.has(stored.id)) punches.set(stored.id, stored);
      return;
    }
    const { kind, at, source = 'bulk' } = item.payload;
    const isExpected = item.local.people.some(({ id, skip }) => id === userId && !skip);
    if (!isExpected || [...punches.values()].some((punch) => punch.at === at && punch.source === source))
      return;
    const place = placeAmongSites(item.payload, config.sites);
    punches.set(
      item.id,
      newPunch({ id: item.id, userId, kind, at, source, enteredBy: config.user.id, ...place }),
    );
    queued.add(item.id);
  },
};
