import { i18n } from '@lingui/core';
import type { Timeline } from '@workforce/core/attendance';
import type { ClockState } from '@workforce/core/clock-state';
import { wholeMinutes } from '@workforce/core/dates';
import type { AppConfig } from '@workforce/core/organisation';
import { type DayPlan, dueShift, emptyPlan, shiftWindow } from '@workforce/core/plan';
import { currentStint, windowsOf, workDateAt } from '@workforce/core/stays';
import { dateInZone } from '@workforce/core/zone';
import { formatDuration, formatTimeOn, isolate } from '@/utils/format';

/** The plan of the stay in progress, else of the day that an `in` now would belong to. */
export function currentPlan(clock: ClockState, { plans }: Timeline, now: number, zone: string): DayPlan {
  const date = clock.status === 'in' ? clock.stay.date : workDateAt(now, windowsOf(plans, zone), zone);
  return plans.find((plan) => plan.date === date) ?? emptyPlan(date);
}

/** One line on where the person stands: since when they are in, or how near their shift is. */
export function standingText(
  clock: ClockState,
  plan: DayPlan,
  now: number,
  { org, sites }: AppConfig,
): string {
  const today = dateInZone(now, org.timezone);
  if (clock.status !== 'out') {
    const time = formatTimeOn(today, clock.stay.start, org.timezone);
    const site = sites.find(({ id }) => id === currentStint(clock.stay).siteId);
    return site
      ? i18n._('Since {time} at {site}', { time, site: isolate(site.name) })
      : i18n._('Since {time}', { time });
  }
  if (clock.stay?.end && clock.stay.date === plan.date) {
    return i18n._('Clocked out at {time}', { time: formatTimeOn(today, clock.stay.end, org.timezone) });
  }
  const shift = dueShift(plan);
  const window = shift && shiftWindow(plan.date, shift, org.timezone);
  if (!window || now >= window.end) return i18n._('Not clocked in');
  const duration = formatDuration(Math.max(1, wholeMinutes(Math.abs(window.start - now))));
  return now < window.start
    ? i18n._('Your shift starts in {duration}', { duration })
    : i18n._('Your shift started {duration} ago', { duration });
}
