import type { WriteBody } from './api';
import type { Timeline } from './attendance';
import { type Instant, type IsoDate, MINUTE_MS } from './dates';
import type { Punch, PunchKind } from './punch';
import { type PlacedPunch, type PunchFacts, type StayRules, traceStays } from './stays';

export interface Proposal {
  date: IsoDate;
  proposedIn: Instant | null;
  proposedOut: Instant | null;
}

export type CorrectionBody = WriteBody & Proposal & { reason: string };

/** One punch to add, and those it stands in place of, the one that counted first. */
export interface Replacement {
  kind: PunchKind;
  at: Instant;
  supersedes: Punch[];
}

export type ProposalProblem = 'nothing_proposed' | 'out_before_in' | 'in_future';

/** Allows for a phone whose clock runs a little ahead. */
const FUTURE_SLACK_MS = 2 * MINUTE_MS;

export function proposalProblem({ proposedIn, proposedOut }: Proposal, now: number): ProposalProblem | null {
  const latest = proposedOut ?? proposedIn;
  if (!latest) return 'nothing_proposed';
  if (proposedIn && proposedOut && Date.parse(proposedOut) <= Date.parse(proposedIn)) return 'out_before_in';
  return Date.parse(latest) > now + FUTURE_SLACK_MS ? 'in_future' : null;
}

/** The punches of one kind that open the day (`in`) or close it (`out`). None where that end is missing. */
function punchesAtEdge(day: readonly PlacedPunch<Punch>[], kind: PunchKind): PlacedPunch<Punch>[] {
  const isOther = day.map(({ punch }) => punch.kind !== kind);
  if (kind === 'out') return day.slice(isOther.lastIndexOf(true) + 1);
  return isOther.includes(true) ? day.slice(0, isOther.indexOf(true)) : [...day];
}

function replacementFor(day: readonly PlacedPunch<Punch>[], kind: PunchKind, at: Instant): Replacement {
  // An uncounted repeat before the proposed time would otherwise count in its place.
  const replaced = punchesAtEdge(day, kind).filter(
    ({ punch, mark }, index) => index === 0 || (mark !== null && Date.parse(punch.at) <= Date.parse(at)),
  );
  return { kind, at, supersedes: replaced.map(({ punch }) => punch) };
}

/**
 * What approving the proposal would change. Null if the day would not then start and end as proposed, or if a
 * punch that counts now, on this day or the next, would stop counting.
 */
export function planCorrection(
  { date, proposedIn, proposedOut }: Proposal,
  { punches, plans }: Timeline,
  rules: StayRules,
): Replacement[] | null {
  const standing = punches.filter(({ voided, supersededBy }) => !voided && !supersededBy);
  const { placed } = traceStays(standing, plans, rules);
  const day = placed.filter((entry) => entry.date === date);
  const replacements = [
    ...(proposedIn ? [replacementFor(day, 'in', proposedIn)] : []),
    ...(proposedOut ? [replacementFor(day, 'out', proposedOut)] : []),
  ];

  const superseded = new Set<PunchFacts>(replacements.flatMap(({ supersedes }) => supersedes));
  const added = replacements.map(({ kind, at, supersedes: [replaced] }): PunchFacts => {
    const projectId = replaced?.projectId ?? null;
    return { id: kind, kind, at, projectId, siteId: null, voided: false, supersededBy: null };
  });
  const after = traceStays([...standing.filter((punch) => !superseded.has(punch)), ...added], plans, rules);

  const mustCount = new Set([...added, ...placed.flatMap(({ punch, mark }) => (mark ? [] : [punch]))]);
  const stays = after.stays.filter((stay) => stay.date === date);
  const fits =
    after.placed.every(({ punch, mark }) => !mark || !mustCount.has(punch)) &&
    (!proposedIn || stays[0]?.start === Date.parse(proposedIn)) &&
    (!proposedOut || stays[stays.length - 1]?.end === Date.parse(proposedOut));
  return fits ? replacements : null;
}
