import { type DateRange, datesIn } from '@workforce/core/dates';
import { balanceOf, type LeaveLedger, type LeaveOverview, type LeaveType } from '@workforce/core/leave';
import type { LeaveDay } from '@workforce/core/plan';
import { loadRequests } from '../approvals/queries';
import type { Db } from '../database/tables';

export function listLeaveTypes(db: Db, id?: string): Promise<LeaveType[]> {
  const all = db.selectFrom('leaveTypes').selectAll().orderBy('name_en');
  return (id ? all.where('id', '=', id) : all).execute();
}

/** With `years`, it holds only the requests that touch them. Newest first. */
export async function loadLedger(
  db: Db,
  userId: string,
  years?: { first: number; last: number },
): Promise<LeaveLedger> {
  let periods = db.selectFrom('leavePeriods').select('leavePeriods.id').where('userId', '=', userId);
  if (years) {
    periods = periods.where('end', '>=', `${years.first}-01-01`).where('start', '<=', `${years.last}-12-31`);
  }
  const requests = await loadRequests(db, (all) =>
    all.where('requests.id', 'in', periods).orderBy('createdAt', 'desc'),
  );
  const entitlements = await db
    .selectFrom('leaveEntitlements')
    .select(['leaveTypeId', 'year', 'entitled'])
    .where('userId', '=', userId)
    .execute();
  const types = await listLeaveTypes(db);
  return { userId, types, entitlements, requests: requests.filter((request) => request.kind === 'leave') };
}

export function overviewOf(ledger: LeaveLedger, year: number): LeaveOverview {
  return { ...ledger, balances: ledger.types.map((type) => balanceOf(ledger, type, year)) };
}

/** Every date of the range that approved leave covers, off days included. */
export async function loadLeaveDays(
  db: Db,
  userIds: readonly string[],
  { from, to }: DateRange,
): Promise<LeaveDay[]> {
  const periods = await db
    .selectFrom('leavePeriods')
    .innerJoin('requests', 'requests.id', 'leavePeriods.id')
    .innerJoin('leaveTypes', 'leaveTypes.id', 'leavePeriods.leaveTypeId')
    .select(['leavePeriods.userId', 'leaveTypeId', 'name_en', 'name_ar', 'start', 'end', 'halfDay'])
    .where('leavePeriods.userId', 'in', userIds)
    .where('end', '>=', from)
    .where('start', '<=', to)
    .where('status', '=', 'approved')
    .execute();
  return periods.flatMap(({ start, end, halfDay, ...leave }) =>
    datesIn({ from: start > from ? start : from, to: end < to ? end : to }).map((date) => ({
      ...leave,
      date,
      halfDay: halfDay === 1,
    })),
  );
}
