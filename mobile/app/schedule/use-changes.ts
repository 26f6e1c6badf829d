import { addDays, type DateRange, datesIn, type IsoDate, monthOf } from '@workforce/core/dates';
import type { DayPlan } from '@workforce/core/plan';
import { changedDates, rememberPlans, type SeenPlans } from '@workforce/core/schedule-view';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useTimeline } from '@/hooks/api/attendance';
import { useToday } from '@/hooks/auth/use-account';
import { useSetting } from '@/hooks/use-setting';
import { useVisible } from '@/hooks/use-visible';

const NO_DATES: ReadonlySet<IsoDate> = new Set();
/** A timeline reads a little past its range, which must not reach a month that is not kept offline. */
const MARGIN_DAYS = 2;

interface KeptPlans {
  /** The user's own, in date order, on the downloaded dates of the months that the phone keeps. */
  plans: DayPlan[];
  /** Dates that differ from what the user last saw there. */
  changed: IsoDate[];
  noteSeen: (dates: ReadonlySet<IsoDate>) => void;
}

export function useKeptPlans(): KeptPlans {
  const today = useToday();
  const keepFrom = monthOf(today, -1).from;
  const { timeline, isKnown, queued } = useTimeline({
    from: addDays(keepFrom, MARGIN_DAYS),
    to: addDays(monthOf(today, 2).to, -MARGIN_DAYS),
  });
  const [seen, saveSeen] = useSetting<SeenPlans>('seenSchedule', {});
  const plans = useMemo(() => timeline.plans.filter(({ date }) => isKnown(date)), [timeline, isKnown]);

  function noteSeen(dates: ReadonlySet<IsoDate>): void {
    const next = rememberPlans(seen, plans, dates, keepFrom);
    // On a full phone the marks only stay longer.
    if (next !== seen) saveSeen(next).catch(() => undefined);
  }
  const noteNewDates = useEffectEvent(() => noteSeen(NO_DATES));
  useEffect(() => noteNewDates(), [plans, seen]);

  const changed = useMemo(
    () => changedDates(seen, plans).filter((date) => !queued.has(date)),
    [seen, plans, queued],
  );
  return { plans, changed, noteSeen };
}

/** The changed dates. Those shown keep their mark until the user leaves the screen, so switching views loses none. */
export function useChangeMarks({ from, to }: DateRange): ReadonlySet<IsoDate> {
  const { changed, noteSeen } = useKeptPlans();
  const visible = useVisible();
  const shown = useRef(new Set<IsoDate>());
  const leave = useEffectEvent(() => {
    noteSeen(shown.current);
    shown.current = new Set();
  });
  useEffect(() => {
    if (visible) return () => leave();
  }, [visible]);
  useEffect(() => {
    if (visible) for (const date of datesIn({ from, to })) shown.current.add(date);
  }, [visible, from, to]);
  return useMemo(() => new Set(changed), [changed]);
}
