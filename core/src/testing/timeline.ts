import { attendanceDays } from '../attendance';
import { rangeHolds, widenRange } from '../dates';
import { plansIn } from '../plan';
import { newPunch } from '../punch';
import { CONTEXT_DAYS } from '../stays';
import { dateInZone, momentInZone } from '../zone';

export const RULES = { timezone: 'Asia/Riyadh', maxShiftHours: 16, graceMin: 0 };

export const shift = (start, end, breakMin = 0) => ({
  id: 'shift',
  name: 'Shift',
  start,
  end,
  breakMin,
  colourIndex: 0,
});

/** `moment('2026-05-24 20:00')`, with optional seconds, on the zone's clock. */
export function moment(text, zone = RULES.timezone) {
  return momentInZone(text.slice(0, 10), text.slice(11, 16), zone) + Number(text.slice(17) || 0) * 1000;
}

/** `punch('in 2026-05-24 20:00')` */
export function punch(text, fields = {}, zone = RULES.timezone) {
  const [kind, ...when] = text.split(' ');
  const at = new Date(moment(when.join(' '), zone)).toISOString();
  return newPunch({ id: text, userId: 'worker', kind, at, source: 'self', receivedAt: at, ...fields });
}

/** The days of a range, from what the server would load for it. `schedule` maps a date to its shift, or to 'off'. */
export function daysOf({
  from,
  to = from,
  punches = [],
  schedule = {},
  holidays = [],
  leave = [],
  rules = {},
  now,
}) {
  const allRules = { ...RULES, ...rules };
  const entries = Object.entries(schedule).map(([date, planned]) =>
    planned === 'off' ? { date, shift: null, isOff: true } : { date, shift: planned, isOff: false },
  );
  const context = widenRange({ from, to }, CONTEXT_DAYS);
  const timeline = {
    punches: punches
      .map((each) => (typeof each === 'string' ? punch(each, {}, allRules.timezone) : each))
      .filter(({ at }) => rangeHolds(context, dateInZone(Date.parse(at), allRules.timezone))),
    plans: plansIn(context, { entries, holidays, leave }),
  };
  return attendanceDays(
    { from, to },
    timeline,
    allRules,
    moment(now ?? '2030-01-01 00:00', allRules.timezone),
  );
}
