import { i18n } from '@lingui/core';
import type { AttendanceDay } from '@workforce/core/attendance';
import type { Proposal, ProposalProblem } from '@workforce/core/correction';
import { addDays, type ClockTime, type Instant, type IsoDate, toInstant } from '@workforce/core/dates';
import { endsNextDay } from '@workforce/core/plan';
import type { Punch, PunchKind } from '@workforce/core/punch';
import { dateInZone, momentInZone, timeInZone } from '@workforce/core/zone';

export type RefusedPunch = Pick<Punch, 'kind' | 'at'>;

interface End {
  proposed: boolean;
  date: IsoDate;
  time: ClockTime;
}

export type ProposalValues = Record<PunchKind, End> & { reason: string };

/** Starts from the refused punch, else from the end of the day that is missing. */
export function startingValues(day: AttendanceDay, zone: string, refused?: RefusedPunch): ProposalValues {
  const { date, plan, firstIn, lastOut, open, flags } = day;
  const recorded = { in: firstIn, out: open ? null : lastOut };
  const missing = { in: !firstIn, out: flags.includes('forgotten_out') || (!open && !lastOut) };
  const usualDate = { in: date, out: plan.shift && endsNextDay(plan.shift) ? addDays(date, 1) : date };
  function endOf(kind: PunchKind): End {
    const proposed = refused ? refused.kind === kind : missing[kind];
    const at = refused?.kind === kind ? refused.at : recorded[kind];
    if (!at) return { proposed, date: usualDate[kind], time: '' };
    return { proposed, date: dateInZone(Date.parse(at), zone), time: timeInZone(Date.parse(at), zone) };
  }
  return { in: endOf('in'), out: endOf('out'), reason: '' };
}

export function proposalOf(values: ProposalValues, date: IsoDate, zone: string): Proposal {
  const momentOf = (end: End): Instant | null =>
    end.proposed ? toInstant(momentInZone(end.date, end.time, zone)) : null;
  return { date, proposedIn: momentOf(values.in), proposedOut: momentOf(values.out) };
}

export const PROPOSAL_PROBLEMS: Record<ProposalProblem, () => string> = {
  nothing_proposed: () => i18n._('Choose the clock-in, the clock-out or both.'),
  out_before_in: () => i18n._('The clock-out must be after the clock-in. Check its date.'),
  in_future: () => i18n._('That time has not come yet.'),
};

export const doesNotFitText = (): string =>
  i18n._(
    'These times cannot be this day’s first clock-in and last clock-out. Check the dates. A punch in between needs a supervisor’s manual punch.',
  );
