import { type Attendance, summarise } from '@workforce/core/attendance';
import { z } from 'zod';
import type { Feature } from '../feature';
import { checkedRange, date, uuid } from '../http/fields';
import { requireSight } from '../people/access';
import { loadDays } from './timelines';

export const personRangeQuery = z.object({ from: date, to: date, userId: uuid.optional() });

export const attendanceFeature: Feature = {
  routes(api) {
    const route = { summary: 'Read one person’s days and totals', query: personRangeQuery };
    api.read('/attendance', route, async (context): Promise<Attendance> => {
      const userId = context.query.userId ?? context.actor.id;
      await requireSight(context, userId);
      const days = await loadDays(context, userId, checkedRange(context.query));
      return { days, summary: summarise(days) };
    });
  },
};
