import { randomUUID } from 'node:crypto';
import { addDays, type Instant, toInstant } from '@workforce/core/dates';
import type { Priority } from '@workforce/core/tasks';
import { momentInZone } from '@workforce/core/zone';
import { PEOPLE, type SampleContext, type Worker } from '../demo/cast';
import { insertMeeting } from './meetings';
import { insertTask } from './tasks';

const { manager, supervisor, employee, engineer, maria, yusuf } = PEOPLE;

const TASKS: [assignee: Worker, dueInDays: number, Priority, title: string, description: string][] = [
  [employee, -1, 'urgent', 'Replace the gate camera', 'Camera 2 shows no picture after dark.'],
  [employee, 2, 'medium', 'Test the fire doors', 'All floors of Tower B. Note any door that sticks.'],
  [supervisor, 3, 'high', 'Plan next month’s night cover', 'Two people will be on leave in the second week.'],
  [engineer, 5, 'low', 'Count the van’s spare parts', 'Order whatever is below the minimum.'],
];

export async function sampleTasks({ db, setup, today }: SampleContext): Promise<void> {
  const moment = (inDays: number, time: string): Instant =>
    toInstant(momentInZone(addDays(today, inDays), time, setup.org.timezone));

  for (const [{ id: assigneeId }, dueInDays, priority, title, description] of TASKS) {
    const deadline = moment(dueInDays, '16:00');
    await insertTask(
      db,
      { id: randomUUID(), title, description, assigneeId, deadline, priority },
      manager.id,
    );
  }
  const briefing = {
    id: randomUUID(),
    title: 'Weekly safety briefing',
    start: moment(1, '09:00'),
    end: moment(1, '09:30'),
    place: 'North Gate office',
    attendeeIds: [manager, employee, maria, yusuf].map(({ id }) => id),
  };
  await insertMeeting(db, briefing, supervisor.id);
}
