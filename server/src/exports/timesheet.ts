import { type AttendanceDay, attendanceDays, summarise } from '@workforce/core/attendance';
import { inChunks } from '@workforce/core/collections';
import { type DateRange, lengthInDays, widenRange } from '@workforce/core/dates';
import type { User } from '@workforce/core/organisation';
import { syncDelayMin } from '@workforce/core/punch';
import { CONTEXT_DAYS } from '@workforce/core/stays';
import { bearsOnPay } from '@workforce/core/timesheet';
import { loadTimelines } from '../attendance/timelines';
import type { Context } from '../http/api';
import { type Cell, wallClock } from './csv';

type Employee = Pick<User, 'id' | 'username' | 'name'>;

/** A few milliseconds of work, which is how long a punch may have to wait for its turn. */
const DAYS_PER_PAGE = 200;

function leaveDays({ plan: { leave } }: AttendanceDay): number {
  if (!leave) return 0;
  return leave.halfDay ? 0.5 : 1;
}

const COLUMNS: Record<string, (day: AttendanceDay, person: Employee, zone: string) => Cell> = {
  username: (_, person) => person.username,
  name: (_, person) => person.name,
  date: (day) => day.date,
  status: (day) => day.status,
  shift: (day) => day.plan.shift?.name,
  firstIn: (day, _, zone) => wallClock(day.firstIn, zone),
  lastOut: (day, _, zone) => wallClock(day.lastOut, zone),
  workedMin: (day) => day.workedMin,
  breakMin: (day) => day.breakMin,
  overtimeMin: (day) => day.overtimeMin,
  lateMin: (day) => day.lateMin,
  absentDays: (day) => summarise([day]).absent,
  leaveDays,
  leaveType: (day) => day.plan.leave?.name_en,
  open: (day) => String(day.open),
  flags: (day) => day.flags.join(' '),
  syncDelayMin: (day) => day.punches.reduce((longest, punch) => Math.max(longest, syncDelayMin(punch)), 0),
};

export const TIMESHEET_HEADER = Object.keys(COLUMNS);

const cellMakers = Object.values(COLUMNS);

/** A row for each person and day. Someone disabled is there only for a range in which they worked or had leave. */
export async function* timesheetPages(
  context: Pick<Context, 'db' | 'setup' | 'now'>,
  range: DateRange,
  userId?: string,
): AsyncGenerator<Cell[][]> {
  const { db, setup, now } = context;
  const everyone = db.selectFrom('users').select(['id', 'username', 'name', 'active']).orderBy('username');
  const people = await (userId ? everyone.where('id', '=', userId) : everyone).execute();
  const peoplePerPage = Math.ceil(DAYS_PER_PAGE / lengthInDays(widenRange(range, CONTEXT_DAYS)));
  for (const page of inChunks(people, peoplePerPage)) {
    const ids = page.map(({ id }) => id);
    const timelines = await loadTimelines(context, ids, range);
    yield page.flatMap((person) => {
      const timeline = timelines.get(person.id);
      const days = timeline ? attendanceDays(range, timeline, setup.org, now) : [];
      if (!person.active && !days.some(bearsOnPay)) return [];
      return days.map((day) => cellMakers.map((cellOf) => cellOf(day, person, setup.org.timezone)));
    });
  }
}
