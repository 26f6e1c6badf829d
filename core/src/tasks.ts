import type { WriteBody } from './api';
import type { Instant } from './dates';
import type { Person } from './organisation';

export const PRIORITIES = ['low', 'medium', 'high', 'urgent'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const TASK_STEPS = ['in_progress', 'done', 'cancelled'] as const;
export type TaskStep = (typeof TASK_STEPS)[number];
export type TaskStatus = 'open' | TaskStep;

export const MEETING_STEPS = ['held', 'cancelled'] as const;
export type MeetingStep = (typeof MEETING_STEPS)[number];
export type MeetingStatus = 'scheduled' | MeetingStep;

export const MAX_ATTENDEES = 200;

/** How long a finished task or meeting stays in the lists. */
export const FINISHED_LISTED_DAYS = 90;

export interface TaskBody extends WriteBody {
  title: string;
  description: string;
  assigneeId: string;
  deadline: Instant;
  priority: Priority;
}

export interface Task extends TaskBody {
  creatorId: string;
  status: TaskStatus;
  outcome: string | null;
  assigneeName: string;
  creatorName: string;
}

export interface MeetingBody extends WriteBody {
  title: string;
  start: Instant;
  end: Instant;
  place: string;
  attendeeIds: string[];
}

export interface Meeting extends MeetingBody {
  organizerId: string;
  status: MeetingStatus;
  outcome: string | null;
  organizerName: string;
  attendees: Person[];
}

/** The body of `POST /tasks/:id/status` and `POST /meetings/:id/status`. */
export interface StepBody<Step> extends WriteBody {
  status: Step;
  outcome?: string;
}

export const isFinished = (status: TaskStatus | MeetingStatus): boolean =>
  status === 'done' || status === 'held' || status === 'cancelled';

export const needsOutcome = (step: TaskStep | MeetingStep): boolean => step === 'done' || step === 'held';

export const isOverdue = ({ status, deadline }: Pick<Task, 'status' | 'deadline'>, now: number): boolean =>
  !isFinished(status) && Date.parse(deadline) < now;

export const endsAfterStart = ({ start, end }: Pick<Meeting, 'start' | 'end'>): boolean =>
  Date.parse(end) > Date.parse(start);

/** The assignee starts a task, its creator cancels it, and either completes it. */
export function mayTakeStep(
  task: Pick<Task, 'assigneeId' | 'creatorId'>,
  step: TaskStep,
  userId: string,
): boolean {
  const isAssignee = task.assigneeId === userId;
  const isCreator = task.creatorId === userId;
  return { in_progress: isAssignee, done: isAssignee || isCreator, cancelled: isCreator }[step];
}
