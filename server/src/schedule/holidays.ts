import { z } from 'zod';
import { upsert } from '../database/upsert';
import { adminResource } from '../http/admin-resource';
import type { Api } from '../http/api';
import { date, name } from '../http/fields';
import { againstRules } from '../http/refusal';
import { listHolidays } from '../organisation/queries';

export function holidayRoutes(api: Api): void {
  adminResource(api, {
    kind: 'holidays',
    noun: 'holiday',
    schema: z.object({ date, name_en: name, name_ar: name.optional() }),
    list: listHolidays,
    async save({ db }, holiday) {
      const others = (await listHolidays(db)).filter(({ id }) => id !== holiday.id);
      if (others.some((other) => other.date === holiday.date)) {
        throw againstRules('date_taken', 'This date is already a holiday.', { field: 'date' });
      }
      await upsert(db, 'holidays', { ...holiday, name_ar: holiday.name_ar ?? holiday.name_en });
    },
    remove: ({ db }, { id }) => db.deleteFrom('holidays').where('id', '=', id).execute(),
  });
}
