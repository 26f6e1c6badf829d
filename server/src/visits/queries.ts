import type { DateRange } from '@workforce/core/dates';
import type { Visit } from '@workforce/core/visits';
import type { Db } from '../database/tables';
import { upsert } from '../database/upsert';
import type { VisitRow } from './tables';

const toVisit = ({ record, ...row }: VisitRow): Visit => ({ ...row, ...JSON.parse(record) });

export function saveVisit(db: Db, visit: Visit): Promise<void> {
  const { id, engineerId, date, order, customer, lat, lng, status, ...record } = visit;
  const plan = { id, engineerId, date, order, customer, lat, lng };
  return upsert(db, 'visits', { ...plan, status, record: JSON.stringify(record) });
}

export async function findVisit(db: Db, id: string): Promise<Visit | undefined> {
  const row = await db.selectFrom('visits').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toVisit(row);
}

export async function listVisits(db: Db, { from, to }: DateRange, engineerId?: string): Promise<Visit[]> {
  const all = db
    .selectFrom('visits')
    .selectAll()
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .orderBy('order')
    .orderBy('id');
  return (await (engineerId ? all.where('engineerId', '=', engineerId) : all).execute()).map(toVisit);
}

export async function visitsUnderWay(db: Db, engineerId: string): Promise<Visit[]> {
  const rows = await db
    .selectFrom('visits')
    .selectAll()
    .where('engineerId', '=', engineerId)
    .where('status', '=', 'in_progress')
    .execute();
  return rows.map(toVisit);
}
