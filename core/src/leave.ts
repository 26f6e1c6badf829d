import type { WriteBody } from './api';
import { sumOf } from './collections';
import { type IsoDate, lengthInDays } from './dates';
import { LIMITS } from './limits';
import type { Org } from './organisation';
import { type DayPlan, isWorkingDay } from './plan';
import type { LeaveContent, RequestOf, RequestStatus } from './requests';

export interface LeaveType {
  id: string;
  name_en: string;
  name_ar: string;
  yearlyDays: number;
}

/** Stands in place of the type's `yearlyDays` for one person and year. */
export interface Entitlement {
  leaveTypeId: string;
  year: number;
  entitled: number;
}

export interface LeaveBalance extends Entitlement {
  userId: string;
  used: number;
  pending: number;
}

export type LeaveRequest = RequestOf<'leave'>;

/** All that one person's balances follow from. */
export interface LeaveLedger {
  userId: string;
  types: LeaveType[];
  entitlements: Entitlement[];
  requests: LeaveRequest[];
}

/** The reply of `GET /leave`. */
export interface LeaveOverview extends LeaveLedger {
  balances: LeaveBalance[];
}

export type LeaveAsked = Pick<LeaveContent, 'leaveTypeId' | 'start' | 'end' | 'halfDay'>;
export type LeaveBody = WriteBody & LeaveAsked & Pick<LeaveContent, 'reason'>;
export type LeaveCost = Pick<LeaveContent, 'days' | 'daysByYear'>;

export type LeaveDatesProblem = 'end_before_start' | 'half_day_range' | 'range_too_long';

export type LeaveProblem =
  { code: 'no_working_days' | 'overlap' } | { code: 'insufficient_balance'; year: number; remaining: number };

export const yearOf = (date: IsoDate): number => Number(date.slice(0, 4));

export const remainingDays = ({ entitled, used, pending }: LeaveBalance): number => entitled - used - pending;

export function balanceOf(ledger: LeaveLedger, type: LeaveType, year: number): LeaveBalance {
  const ofType = ledger.requests.filter(({ leaveTypeId }) => leaveTypeId === type.id);
  const daysThatAre = (status: RequestStatus): number =>
    sumOf(ofType, (request) => (request.status === status ? (request.daysByYear[year] ?? 0) : 0));
  const own = ledger.entitlements.find((given) => given.leaveTypeId === type.id && given.year === year);
  return {
    userId: ledger.userId,
    leaveTypeId: type.id,
    year,
    entitled: own?.entitled ?? type.yearlyDays,
    used: daysThatAre('approved'),
    pending: daysThatAre('pending'),
  };
}

export function leaveDatesProblem({ start, end, halfDay }: LeaveAsked): LeaveDatesProblem | null {
  if (end < start) return 'end_before_start';
  if (halfDay && start !== end) return 'half_day_range';
  return lengthInDays({ from: start, to: end }) > LIMITS.rangeDays ? 'range_too_long' : null;
}

/** `plans` holds one plan for each date of the leave. Each day is charged to its own year. */
export function leaveCost(plans: readonly DayPlan[], halfDay: boolean, org: Pick<Org, 'weekend'>): LeaveCost {
  const daysByYear: Record<string, number> = {};
  for (const plan of plans) {
    const year = yearOf(plan.date);
    if (isWorkingDay(plan, org)) daysByYear[year] = (daysByYear[year] ?? 0) + (halfDay ? 0.5 : 1);
  }
  return { days: sumOf(Object.values(daysByYear), (days) => days), daysByYear };
}

function overlapsLeave({ requests }: LeaveLedger, asked: Pick<LeaveAsked, 'start' | 'end'>): boolean {
  return requests.some(
    ({ status, start, end }) =>
      (status === 'pending' || status === 'approved') && start <= asked.end && asked.start <= end,
  );
}

export function leaveProblem(
  ledger: LeaveLedger,
  type: LeaveType,
  asked: LeaveAsked & LeaveCost,
): LeaveProblem | null {
  if (asked.days === 0) return { code: 'no_working_days' };
  if (overlapsLeave(ledger, asked)) return { code: 'overlap' };
  for (const [key, days] of Object.entries(asked.daysByYear)) {
    const year = Number(key);
    const remaining = remainingDays(balanceOf(ledger, type, year));
    if (days > remaining) return { code: 'insufficient_balance', year, remaining: Math.max(0, remaining) };
  }
  return null;
}
