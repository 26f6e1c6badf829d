import { z } from 'zod';
import { personRangeQuery } from '../attendance/feature';
import type { Feature } from '../feature';
import { checkedRange, date, uuid } from '../http/fields';
import { invalidField } from '../http/refusal';
import { requireSight } from '../people/access';
import { AUDIT_HEADER, auditPages } from './audit-trail';
import { sendCsv } from './csv';
import { TIMESHEET_HEADER, timesheetPages } from './timesheet';

const auditQuery = z.object({ from: date, to: date, userId: uuid, actorId: uuid }).partial();

export const exportsFeature: Feature = {
  routes(api) {
    const timesheetRoute = { summary: 'Download a row for each person and day', query: personRangeQuery };
    api.read('/admin/timesheet.csv', timesheetRoute, async (context, reply) => {
      const { userId } = context.query;
      const range = checkedRange(context.query);
      if (userId) await requireSight(context, userId);
      const fileName = `timesheet-${range.from}-to-${range.to}.csv`;
      return sendCsv(reply, fileName, TIMESHEET_HEADER, timesheetPages(context, range, userId));
    });

    const auditRoute = { summary: 'Download the audit trail', query: auditQuery };
    api.read('/admin/audit.csv', auditRoute, async (context, reply) => {
      const { from, to } = context.query;
      if (from && to && to < from) throw invalidField('to', 'must not be before from');
      return sendCsv(reply, 'audit-trail.csv', AUDIT_HEADER, auditPages(context, context.query));
    });
  },
};
