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

type Day = readonly PlacedPunch<Punch>[];

/** The `in`s that open the day. None where the proposed one is missing before an `out`. */
function openingIns(day: Day, at: Instant): Day {
  const rest = day.filter(({ punch, mark }) => mark !== 'out_without_in' || punch.at > at);
  const firstOut = rest.findIndex(({ punch }) => punch.kind === 'out');
  return firstOut < 0 ? rest : rest.slice(0, firstOut);
}

/** The `out`s that close the day. None where an `in` follows the proposed one: those `out`s end a later stay. */
function closingOuts(day: Day, at: Instant): Day {
  const lastIn = day.map(({ punch }) => punch.kind).lastIndexOf('in');
  return (day[lastIn]?.punch.at ?? at) > at ? [] : day.slice(lastIn + 1);
}

function replacing(edge: Day, kind: PunchKind, at: Instant): Replacement {
  // An uncounted repeat before the proposed time would otherwise count in its place.
  const replaced = edge.filter(({ punch, mark }, index) => index === 0 || (mark !== null && punch.at <= at));
  return { kind, at, supersedes: replaced.map(({ punch }) => punch) };
}

function replacementsOn(day: Day, { proposedIn, proposedOut }: Proposal): Replacement[] {
  const opening = proposedIn ? [replacing(openingIns(day, proposedIn), 'in', proposedIn)] : [];
  if (!proposedOut) return opening;
  const rest = day.filter(({ punch }) => !opening[0]?.supersedes.includes(punch));
  return [...opening, replacing(closingOuts(rest, proposedOut), 'out', proposedOut)];
}

/**
 * What approving the proposal would change. Null if the day would not then start and end as proposed, or if a
 * punch that counts now, on this day or the next, would stop counting.
 */
export function planCorrection(
  proposal: Proposal,
  { punches, plans }: Timeline,
  rules: StayRules,
): Replacement[] | null {
  const { date, proposedIn, proposedOut } = proposal;
  const standing = punches.filter(({ voided, supersededBy }) => !voided && !supersededBy);
  const { placed } = traceStays(standing, plans, rules);
  const day = placed.filter((entry) => entry.date === date);
  const replacements = replacementsOn(day, proposal);

  const superseded = new Set<PunchFacts>(replacements.flatMap(({ supersedes }) => supersedes));
  const added = replacements.map(({ kind, at, supersedes: [replaced] }): PunchFacts => {
    const projectId = replaced?.projectId ?? null;
    return {
      id: kind,
      kind,
      at,
      source: 'manual',
      projectId,
      siteId: null,
      voided: false,
      supersededBy: null,
    };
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
