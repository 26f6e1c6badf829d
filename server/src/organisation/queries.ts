import type { Holiday, Shift, Site } from '@workforce/core/organisation';
import type { Db } from '../database/tables';

export async function listSites(db: Db, id?: string): Promise<Site[]> {
  const all = db.selectFrom('sites').selectAll().orderBy('name');
  const rows = await (id ? all.where('id', '=', id) : all).execute();
  return rows.map((row) => ({ ...row, active: row.active === 1 }));
}

export function listShifts(db: Db, id?: string): Promise<Shift[]> {
  const all = db.selectFrom('shifts').selectAll().orderBy('start').orderBy('name');
  return (id ? all.where('id', '=', id) : all).execute();
}

export function listHolidays(db: Db, id?: string): Promise<Holiday[]> {
  const all = db.selectFrom('holidays').selectAll().orderBy('date');
  return (id ? all.where('id', '=', id) : all).execute();
}
