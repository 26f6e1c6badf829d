import { groupInto, indexById } from '@workforce/core/collections';
import { LIMITS } from '@workforce/core/limits';
import type { Person } from '@workforce/core/organisation';
import {
  endsAfterStart,
  MAX_ATTENDEES,
  type Meeting,
  MEETING_STEPS,
  type MeetingBody,
} from '@workforce/core/tasks';
import { z } from 'zod';
import type { Db } from '../database/tables';
import type { Api, Context } from '../http/api';
import { idParams, instant, name, text, uuid } from '../http/fields';
import { againstRules, forbidden, notFound } from '../http/refusal';
import { lineUpFrom, reportsOf } from '../people/access';
import { touchUsers } from '../people/queries';
import { changeOfStep, listedSince, stepSchema } from './steps';

const meetingSchema = z.object({
  id: uuid,
  title: name,
  start: instant,
  end: instant,
  place: text(LIMITS.nameLength).default(''),
  attendeeIds: z.array(uuid).max(MAX_ATTENDEES).default([]),
});

/** Whom the actor may invite: those above them, those who share their supervisor, and their reports. */
async function teammatesOf(context: Context): Promise<Person[]> {
  const { db, actor } = context;
  const everyone = db.selectFrom('users').select(['id', 'name', 'active']);
  const peers = actor.supervisorId
    ? await everyone.where('supervisorId', '=', actor.supervisorId).execute()
    : [];
  return [...(await lineUpFrom(db, actor.id)), ...peers, ...(await reportsOf(context))]
    .filter((person) => person.active && person.id !== actor.id)
    .map((person) => ({ id: person.id, name: person.name }))
    .sort((a, b) => a.name.localeCompare(b.name));
}

/** The meetings that the actor organises or attends: those still listed, or only the one with this id. */
async function loadMeetings({ db, actor, now }: Context, id?: string): Promise<Meeting[]> {
  const attended = db.selectFrom('meetingAttendees').select('meetingId').where('userId', '=', actor.id);
  const since = listedSince(now);
  const visible = db
    .selectFrom('meetings')
    .where((eb) => eb('organizerId', '=', actor.id).or('meetings.id', 'in', attended))
    .where((eb) =>
      // An attendee cannot close a meeting, so one that its organiser forgot must leave the list by itself.
      id ? eb('meetings.id', '=', id) : eb(eb.fn.coalesce('finishedAt', 'end'), '>', since),
    );
  const rows = await visible
    .innerJoin('users', 'users.id', 'organizerId')
    .select(['meetings.id', 'title', 'start', 'end', 'place', 'status', 'outcome'])
    .select(['organizerId', 'users.name as organizerName'])
    .orderBy('start')
    .execute();
  const invited = await db
    .selectFrom('meetingAttendees')
    .innerJoin('users', 'users.id', 'userId')
    .select(['meetingId', 'users.id', 'users.name'])
    .where('meetingId', 'in', visible.select('meetings.id'))
    .orderBy('users.name')
    .execute();
  const byMeeting = groupInto(invited, ({ meetingId }) => meetingId);
  return rows.map((row) => {
    const attendees = (byMeeting.get(row.id) ?? []).map((person) => ({ id: person.id, name: person.name }));
    return { ...row, attendees, attendeeIds: attendees.map((person) => person.id) };
  });
}

async function ownMeeting(context: Context, id: string): Promise<Meeting> {
  const [meeting] = await loadMeetings(context, id);
  if (!meeting) throw notFound('meeting');
  return meeting;
}

export async function insertMeeting(db: Db, body: MeetingBody, organizerId: string): Promise<void> {
  const { attendeeIds, ...meeting } = body;
  await db
    .insertInto('meetings')
    .values({ ...meeting, organizerId, status: 'scheduled' })
    .execute();
  const invitations = attendeeIds.map((userId) => ({ meetingId: meeting.id, userId }));
  if (invitations.length > 0) await db.insertInto('meetingAttendees').values(invitations).execute();
  await touchUsers(db, [organizerId, ...attendeeIds]);
}

export function meetingRoutes(api: Api): void {
  api.read('/teammates', { summary: 'List the people you may invite' }, async (context) => ({
    people: await teammatesOf(context),
  }));

  api.read('/meetings', { summary: 'List the meetings that you organise or attend' }, async (context) => ({
    meetings: await loadMeetings(context),
  }));

  api.write('/meetings', { summary: 'Schedule a meeting', body: meetingSchema }, async (context) => {
    const { db, actor, body } = context;
    if (!endsAfterStart(body)) {
      throw againstRules('ends_before_start', 'A meeting must end after it starts.', { field: 'end' });
    }
    const attendeeIds = [...new Set(body.attendeeIds)].filter((id) => id !== actor.id);
    const teammates = indexById(await teammatesOf(context));
    if (!attendeeIds.every((id) => teammates.has(id))) throw forbidden('You may invite only your team.');
    await insertMeeting(db, { ...body, attendeeIds }, actor.id);
    return ownMeeting(context, body.id);
  });

  const route = {
    summary: 'Complete or cancel a meeting',
    params: idParams,
    body: stepSchema(MEETING_STEPS),
  };
  api.write('/meetings/:id/status', route, async (context) => {
    const { db, actor, now, params, body } = context;
    const { id, organizerId, attendeeIds, status } = await ownMeeting(context, params.id);
    if (organizerId !== actor.id) throw forbidden('Only its organiser completes or cancels a meeting.');
    await db
      .updateTable('meetings')
      .set(changeOfStep(status, body, now))
      .where('id', '=', id)
      .execute();
    await touchUsers(db, [organizerId, ...attendeeIds]);
    return ownMeeting(context, id);
  });
}
