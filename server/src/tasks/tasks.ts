import { mayTakeStep, PRIORITIES, type Task, TASK_STEPS, type TaskBody } from '@workforce/core/tasks';
import { z } from 'zod';
import { compiledOnce } from '../database/compiled';
import type { Db } from '../database/tables';
import type { Api, Context } from '../http/api';
import { idParams, instant, name, note, uuid } from '../http/fields';
import { againstRules, forbidden, notFound } from '../http/refusal';
import { requireActsFor } from '../people/access';
import { listUsers, touchUsers } from '../people/queries';
import { changeOfStep, listedSince, stepSchema } from './steps';

const taskSchema = z.object({
  id: uuid,
  title: name,
  description: note.default(''),
  assigneeId: uuid.optional(),
  deadline: instant,
  priority: z.enum(PRIORITIES).default('medium'),
});

/** The tasks that the actor has or gave: those still listed, or only the one with this id. */
function loadTasks({ db, actor, now }: Context, id?: string): Promise<Task[]> {
  return db
    .selectFrom('tasks')
    .innerJoin('users as assignee', 'assignee.id', 'assigneeId')
    .innerJoin('users as creator', 'creator.id', 'creatorId')
    .select(['tasks.id', 'title', 'description', 'deadline', 'priority', 'status', 'outcome'])
    .select(['assigneeId', 'assignee.name as assigneeName', 'creatorId', 'creator.name as creatorName'])
    .where((eb) => eb('assigneeId', '=', actor.id).or('creatorId', '=', actor.id))
    .where((eb) =>
      id ? eb('tasks.id', '=', id) : eb('finishedAt', 'is', null).or('finishedAt', '>', listedSince(now)),
    )
    .orderBy('deadline')
    .execute();
}

async function ownTask(context: Context, id: string): Promise<Task> {
  const [task] = await loadTasks(context, id);
  if (!task) throw notFound('task');
  return task;
}

const unfinished = compiledOnce((db, { userId }: { userId: string }) =>
  db
    .selectFrom('tasks')
    .select((eb) => eb.fn.countAll().as('count'))
    .where('assigneeId', '=', userId)
    .where('finishedAt', 'is', null),
);

export async function countUnfinishedTasks(db: Db, userId: string): Promise<number> {
  const [row] = await unfinished(db, { userId });
  return Number(row?.count ?? 0);
}

export async function insertTask(db: Db, task: TaskBody, creatorId: string): Promise<void> {
  await db
    .insertInto('tasks')
    .values({ ...task, creatorId, status: 'open' })
    .execute();
  await touchUsers(db, [creatorId, task.assigneeId]);
}

async function checkAssignee(context: Context, assigneeId: string): Promise<void> {
  if (assigneeId === context.actor.id) return;
  if (context.actor.role !== 'manager') throw forbidden('Only a manager assigns a task to someone else.');
  await requireActsFor(context, assigneeId);
  const [assignee] = await listUsers(context.db, assigneeId);
  if (!assignee?.active) throw againstRules('assignee_disabled', 'This person’s account is disabled.');
}

export function taskRoutes(api: Api): void {
  api.read('/tasks', { summary: 'List the tasks that you have or gave' }, async (context) => ({
    tasks: await loadTasks(context),
  }));

  api.write('/tasks', { summary: 'Create a task', body: taskSchema }, async (context) => {
    const { db, actor, body } = context;
    const assigneeId = body.assigneeId ?? actor.id;
    await checkAssignee(context, assigneeId);
    await insertTask(db, { ...body, assigneeId }, actor.id);
    return ownTask(context, body.id);
  });

  const route = {
    summary: 'Start, complete or cancel a task',
    params: idParams,
    body: stepSchema(TASK_STEPS),
  };
  api.write('/tasks/:id/status', route, async (context) => {
    const { db, actor, now, params, body } = context;
    const task = await ownTask(context, params.id);
    if (!mayTakeStep(task, body.status, actor.id)) {
      throw forbidden('Only its assignee starts a task, and only its creator cancels it.');
    }
    await db
      .updateTable('tasks')
      .set(changeOfStep(task.status, body, now))
      .where('id', '=', task.id)
      .execute();
    await touchUsers(db, [task.creatorId, task.assigneeId]);
    return ownTask(context, task.id);
  });
}
