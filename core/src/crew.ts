import type { WriteBody } from './api';
import type { DayFlag, DayRules, Timeline } from './attendance';
import { type ClockState, clockStateAt } from './clock-state';
import { type Instant, type IsoDate, MINUTE_MS, toInstant } from './dates';
import type { Point } from './geofence';
import type { Person } from './organisation';
import { type DayPlan, dueShift, emptyPlan } from './plan';
import type { Capture, Punch, PunchKind } from './punch';
import { openStay, type PunchFacts, type Stay, traceStays, vouchesFor, windowsOf, workDateAt } from './stays';

/** How many days back Crew looks for a forgotten clock-out. It spans a weekend and a holiday. */
export const CREW_LOOKBACK_DAYS = 4;

export type CrewStatus = 'in' | 'out' | 'leave' | 'off';

export type RecentPunch = PunchFacts & Pick<Punch, 'source' | 'flags' | 'lat' | 'lng'>;

export interface CrewStay {
  date: IsoDate;
  start: Instant;
  /** Past this, the stay counts as forgotten. */
  deadline: Instant;
}

/** What a phone needs in order to go on showing a person as time passes offline. */
export interface CrewFacts extends Person {
  /** The stay that has no `out` yet. */
  stay: CrewStay | null;
  /** The last `in` or `out` that counted. */
  since: Instant | null;
  /** Earlier stays that ended with no `out` in time. */
  forgotten: CrewStay[];
  /** Of the current work day's punches. */
  flags: DayFlag[];
  /** The current work day and the next. */
  plans: DayPlan[];
  lastLocationAt: Instant | null;
  /** Given only while the person is clocked in. */
  location: Point | null;
}

export interface Standing {
  status: CrewStatus;
  clock: ClockState['status'];
  plan: DayPlan;
  /** Their shift is under way, and they are not clocked in. */
  isDue: boolean;
  /** Days with a forgotten clock-out, oldest first. */
  openDates: IsoDate[];
}

/** The reply of `GET /crew`. */
export interface Crew {
  members: (CrewFacts & Pick<Standing, 'status'>)[];
}

/** The body of `POST /crew/punches`. */
export interface CrewPunchBody extends WriteBody, Capture {
  kind: PunchKind;
  userIds: string[];
  source?: 'bulk' | 'supervisor';
}

export type StateSkip = 'already_in' | 'already_out';
export type SkipCode = StateSkip | 'forbidden' | 'account_disabled';

export interface CrewPunchResult {
  created: Punch[];
  skipped: { userId: string; code: SkipCode }[];
}

/** A crew punch that was not stored, because the person already seemed to be in that state. */
export interface SkippedPunch {
  kind: PunchKind;
  at: Instant;
  actorName: string;
}

export function skipFor(kind: PunchKind, clock: ClockState['status']): StateSkip | null {
  if (kind !== clock) return null;
  return kind === 'in' ? 'already_in' : 'already_out';
}

const toCrewStay = ({ date, start, deadline }: Stay): CrewStay => ({
  date,
  start: toInstant(start),
  deadline: toInstant(deadline),
});

export interface RecentFacts {
  /** All of them count, so none may lie further ahead than a phone's clock can run. */
  punches: readonly RecentPunch[];
  plans: readonly DayPlan[];
  ping?: Point & { at: Instant };
}

export function crewFacts(person: Person, recent: RecentFacts, rules: DayRules, now: number): CrewFacts {
  const { stays, placed, windows } = traceStays(recent.punches, recent.plans, rules);
  const last = stays[stays.length - 1];
  const open = last && !last.over ? last : null;
  const running = open && now <= open.deadline ? open : null;
  const date = running?.date ?? workDateAt(now, windows, rules.timezone);
  const since = open?.start ?? last?.end ?? null;
  const flags = new Set<DayFlag>();
  let seen = recent.ping;
  for (const { punch, date: workDate } of placed) {
    if (punch.voided) continue;
    const { at, lat, lng } = punch;
    if (lat !== null && lng !== null && (!seen || at > seen.at)) seen = { at, lat, lng };
    if (workDate !== date) continue;
    for (const flag of punch.flags) flags.add(flag);
    if (punch.source === 'manual') flags.add('manual');
  }
  const isSeenInStay = !!running && !!seen && Date.parse(seen.at) >= running.start;
  return {
    id: person.id,
    name: person.name,
    stay: open && toCrewStay(open),
    since: since === null ? null : toInstant(since),
    forgotten: stays.filter((stay) => stay.over && stay.end === null).map(toCrewStay),
    flags: [...flags],
    plans: recent.plans.filter((plan) => plan.date >= date).slice(0, 2),
    lastLocationAt: seen?.at ?? null,
    location: seen && isSeenInStay ? { lat: seen.lat, lng: seen.lng } : null,
  };
}

function statusWhileOut({ leave, isOff, holiday }: DayPlan): CrewStatus {
  if (isOff || holiday) return 'off';
  return leave ? 'leave' : 'out';
}

export function standingOf({ stay, forgotten, plans }: CrewFacts, rules: DayRules, now: number): Standing {
  const running = stay && now <= Date.parse(stay.deadline) ? stay : null;
  const unclosed = stay && !running ? [...forgotten, stay] : forgotten;
  const windows = windowsOf(plans, rules.timezone);
  const date = running?.date ?? workDateAt(now, windows, rules.timezone);
  const plan = plans.find((each) => each.date === date) ?? emptyPlan(date);
  const window = dueShift(plan) && !plan.leave ? windows.get(date) : undefined;
  const clockWhileOut = stay ? 'forgotten' : 'out';
  return {
    status: running ? 'in' : statusWhileOut(plan),
    clock: running ? 'in' : clockWhileOut,
    plan,
    isDue: !running && !!window && now > window.start + rules.graceMin * MINUTE_MS && now < window.end,
    openDates: [...new Set(unclosed.map((each) => each.date))],
  };
}

/** The person once a punch that the server has not yet shown is added. Adding it twice changes nothing. */
export function afterPunch(
  facts: CrewFacts,
  punch: Pick<PunchFacts, 'kind' | 'at' | 'source'>,
  rules: DayRules,
): CrewFacts {
  const { kind, at } = punch;
  const { stay, since, forgotten } = facts;
  const holdsIt = ({ start, deadline }: CrewStay): boolean =>
    start <= at && (at <= deadline || (kind === 'out' && vouchesFor(punch, Date.parse(start))));
  if (since !== null && at <= since) {
    return kind === 'out' ? { ...facts, forgotten: forgotten.filter((each) => !holdsIt(each)) } : facts;
  }
  const abandoned = stay && !holdsIt(stay) ? [...forgotten, stay] : forgotten;
  if (kind === 'out') {
    const stillOpen = abandoned.filter((each) => !holdsIt(each));
    return { ...facts, stay: null, since: stay ? at : since, forgotten: stillOpen, location: null };
  }
  if ((stay && holdsIt(stay)) || forgotten.some(holdsIt)) return facts;
  const stint = { start: Date.parse(at), projectId: null, siteId: null };
  const opened = openStay(stint, windowsOf(facts.plans, rules.timezone), rules);
  return { ...facts, stay: toCrewStay(opened), since: at, forgotten: abandoned };
}

/** The day's skipped `in`s that would be stored now, because an earlier `out` has arrived since. */
export function neededSkippedIns(
  date: IsoDate,
  { punches, plans }: Timeline,
  skipped: readonly SkippedPunch[],
  rules: DayRules,
): SkippedPunch[] {
  const windows = windowsOf(plans, rules.timezone);
  return skipped.filter(({ kind, at }) => {
    const ms = Date.parse(at);
    if (kind !== 'in' || workDateAt(ms, windows, rules.timezone) !== date) return false;
    const { status, stay } = clockStateAt(ms, punches, plans, rules);
    // That stay can be the day before's: a late shift, and then an early one.
    return status === 'out' && !!stay && ms <= stay.deadline;
  });
}
