import type { DayPlan } from './plan';
import { isProjectSwitch, type PunchFacts, type Stay, type StayRules, traceStays } from './stays';

export type ClockState =
  | { status: 'out'; stay: Stay | null }
  | { status: 'in'; stay: Stay }
  /** The last stay has run past its limit with no `out`. */
  | { status: 'forgotten'; stay: Stay };

/** Punches dated after the moment are left out, so a wrong phone clock cannot jam the state. */
export function clockStateAt(
  ms: number,
  punches: readonly PunchFacts[],
  plans: readonly DayPlan[],
  rules: StayRules,
): ClockState {
  const soFar = punches.filter((punch) => Date.parse(punch.at) <= ms);
  const stay = traceStays(soFar, plans, rules).stays.pop() ?? null;
  if (!stay || stay.over) return { status: 'out', stay };
  return { status: ms > stay.deadline ? 'forgotten' : 'in', stay };
}

/** What an `in` would be in this state: the start of a stay, a change of project, or one too many. */
export function meaningOfIn(state: ClockState, projectId?: string | null): 'start' | 'switch' | 'repeat' {
  if (state.status !== 'in') return 'start';
  return isProjectSwitch(state.stay, projectId) ? 'switch' : 'repeat';
}
