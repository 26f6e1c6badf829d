import { i18n } from '@lingui/core';
import type { AuditEntry } from '@workforce/core/audit';
import { type IsoDate, MINUTE_MS } from '@workforce/core/dates';
import type { Punch } from '@workforce/core/punch';
import { dateInZone } from '@workforce/core/zone';
import { punchKindLabel } from '@/components/attendance/looks';
import type { TimelineEvent } from '@/components/ui/timeline';
import { formatDateTime, formatTimeOn, isolate, joinFacts } from '@/utils/format';
import type { PunchChange } from './punch-writes';

export const punchDate = ({ at }: Pick<Punch, 'at'>, zone: string): IsoDate =>
  dateInZone(Date.parse(at), zone);

export const punchText = ({ kind, at }: Pick<Punch, 'kind' | 'at'>, date: IsoDate, zone: string): string =>
  joinFacts(punchKindLabel(kind), formatTimeOn(date, at, zone));

export const quoted = (reason: string | null): string | null =>
  reason && i18n._('“{reason}”', { reason: isolate(reason) });

type Summary = Pick<TimelineEvent, 'title' | 'icon' | 'tone'>;

function creationTitle(punch: Punch, values: { kind: string; time: string }): string {
  if (punch.correctionId) return i18n._('{kind} added by a correction: {time}', values);
  if (punch.source === 'manual') return i18n._('{kind} added: {time}', values);
  return i18n._('{kind} taken for the crew: {time}', values);
}

/** A time that falls outside `date` carries its own date. */
export function summaryOf({ before, after }: PunchChange, date: IsoDate, zone: string): Summary {
  const kind = punchKindLabel(after.kind);
  const time = formatTimeOn(date, after.at, zone);
  const values = { kind, time };
  if (!before) return { icon: 'add', title: creationTitle(after, values) };
  if (after.voided)
    return { icon: 'ban-outline', tone: 'bad', title: i18n._('{kind} voided: {time}', values) };
  if (after.supersededBy !== before.supersededBy) {
    return {
      icon: 'git-compare-outline',
      tone: 'warning',
      title: i18n._('{kind} replaced by a correction: {time}', values),
    };
  }
  const changed = { icon: 'swap-horizontal', tone: 'warning' } as const;
  const oldTime = formatTimeOn(date, before.at, zone);
  if (before.kind !== after.kind) {
    const oldKind = punchKindLabel(before.kind);
    return {
      ...changed,
      title: i18n._('{oldKind} {oldTime} changed to {kind} {time}', { kind, time, oldKind, oldTime }),
    };
  }
  if (before.at === after.at)
    return { ...changed, title: i18n._('Reason changed for {kind} {time}', values) };
  return { ...changed, title: i18n._('{kind} changed {oldTime} → {time}', { kind, time, oldTime }) };
}

/** Who and when. The phone's time is added where it differs: the change was made offline, or the clock was wrong. */
export function bylineOf({ actorName, at, phoneAt }: AuditEntry, zone: string): string {
  const differs = phoneAt !== null && Math.abs(Date.parse(at) - Date.parse(phoneAt)) > MINUTE_MS;
  return joinFacts(
    isolate(actorName),
    formatDateTime(at, zone, 'withYear'),
    differs && i18n._('Phone’s time: {when}', { when: formatDateTime(phoneAt, zone, 'withYear') }),
  );
}
