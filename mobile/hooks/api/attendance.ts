import { lruMemoize } from '@reduxjs/toolkit';
import {
  type Attendance,
  type AttendanceDay,
  attendanceDays,
  type Timeline,
} from '@workforce/core/attendance';
import { type ClockState, clockStateAt } from '@workforce/core/clock-state';
import { indexById } from '@workforce/core/collections';
import {
  addDays,
  type DateRange,
  datesIn,
  type IsoDate,
  monthOf,
  monthsIn,
  widenRange,
} from '@workforce/core/dates';
import { emptyPlan } from '@workforce/core/plan';
import { createContext, useMemo } from 'react';
import { useConfig, useProvided, useToday } from '@/hooks/auth/use-account';
import { useFeatures } from '@/hooks/use-features';
import { useNow } from '@/hooks/use-now';
import { useSameWhileEqual } from '@/hooks/use-same-while-equal';
import { combineReads, type ReadStatus, useReads } from './reads';
import { type TimelineDraft, useUnreflected } from './writes';

/** A stay can reach this far into the next month. */
const EDGE_DAYS = 2;

export interface KnownTimeline {
  timeline: Timeline;
  /** False for a date that was never fetched, which must not look like an empty one. */
  isKnown: (date: IsoDate) => boolean;
  /** The ids of punches, and the dates of plans, with a change that is still queued. */
  queued: ReadonlySet<string>;
  read: ReadStatus;
}

/** Attendance is fetched and kept by whole months, so that any range can be put together offline. */
export function attendancePath({ from, to }: DateRange, otherUserId?: string): string {
  return `/attendance?from=${from}&to=${to}${otherUserId ? `&userId=${otherUserId}` : ''}`;
}

/** The server's last word on a person, with this phone's unsent writes laid over it. */
export function useTimeline({ from, to }: DateRange, personId?: string): KnownTimeline {
  const config = useConfig();
  const features = useFeatures();
  const userId = personId ?? config.user.id;
  const months = monthsIn(widenRange({ from, to }, EDGE_DAYS));
  const otherUserId = userId === config.user.id ? undefined : userId;
  const paths = months.map((month) => attendancePath(month, otherUserId));
  const reads = useReads<Attendance>(paths, { followsPulse: !otherUserId });
  const replies = useSameWhileEqual(reads.map(({ data }) => data));
  const unreflected = useUnreflected(combineReads(reads));

  const known = useMemo(() => {
    const days = replies.flatMap((reply) => reply?.days ?? []);
    const fetched = new Set(days.map(({ date }) => date));
    const plans = new Map(
      datesIn(widenRange({ from, to }, EDGE_DAYS)).map((date) => [date, emptyPlan(date)]),
    );
    for (const { date, plan } of days) plans.set(date, plan);
    const punches = indexById(days.flatMap((day) => day.punches));
    const draft: TimelineDraft = { userId, config, punches, plans, queued: new Set() };
    const writes = features.flatMap((feature) => feature.writes ?? []);
    for (const item of unreflected) writes.find(({ op }) => op === item.op)?.amendTimeline?.(draft, item);
    return {
      timeline: { punches: [...draft.punches.values()], plans: [...plans.values()] },
      isKnown: (date: IsoDate) => fetched.has(date),
      queued: draft.queued,
    };
  }, [replies, unreflected, from, to, userId, config, features]);

  const insideRange = reads.filter(
    (_, index) => months[index] && months[index].to >= from && months[index].from <= to,
  );
  return { ...known, read: combineReads(insideRange) };
}

/** Every day of the range, totalled on the phone by the same rules as on the server. */
export function useDays(
  { from, to }: DateRange,
  personId?: string,
): KnownTimeline & { days: AttendanceDay[] } {
  const { org } = useConfig();
  const now = useNow();
  const known = useTimeline({ from, to }, personId);
  const days = useMemo(
    () => attendanceDays({ from, to }, known.timeline, org, now),
    [from, to, known.timeline, org, now],
  );
  return { ...known, days };
}

type RecentTimeline = Omit<KnownTimeline, 'read'>;

/** Many parts of a screen need the clock state, so they share one timeline and one pass over it. */
export const RecentTimelineContext = createContext<RecentTimeline | null>(null);
const sharedClockStateAt = lruMemoize(clockStateAt);

export function useRecentTimeline(): RecentTimeline {
  const today = useToday();
  const { read, ...known } = useTimeline({ from: addDays(monthOf(today, -1).from, EDGE_DAYS), to: today });
  return useSameWhileEqual(known);
}

export function useClockState(): RecentTimeline & { clock: ClockState; now: number } {
  const { org } = useConfig();
  const now = useNow();
  const known = useProvided(RecentTimelineContext);
  const { punches, plans } = known.timeline;
  return { ...known, clock: sharedClockStateAt(now, punches, plans, org), now };
}
