import { i18n } from '@lingui/core';
import type {
  Meeting,
  MeetingBody,
  MeetingStep,
  StepBody,
  Task,
  TaskBody,
  TaskStep,
} from '@workforce/core/tasks';
import type { Write } from '@/hooks/api/writes';
import { isolate, joinFacts } from '@/utils/format';
import { dueText, meetingTime, statusLook } from './looks';

export type Kind = 'tasks' | 'meetings';
export type Step = TaskStep | MeetingStep;

export const TEAMMATES_PATH = '/teammates';

export const taskWrite: Write<TaskBody, Pick<Task, 'assigneeName'>> = {
  op: 'task',
  icon: 'checkbox-outline',
  path: () => '/tasks',
  describe: ({ payload, local }, { org }) => ({
    title: i18n._('Task: {title}', { title: isolate(payload.title) }),
    detail: joinFacts(
      isolate(local.assigneeName),
      dueText(payload.deadline, org.timezone),
      isolate(payload.description),
    ),
  }),
};

export const meetingWrite: Write<MeetingBody, Pick<Meeting, 'attendees'>> = {
  op: 'meeting',
  icon: 'chatbubbles-outline',
  path: () => '/meetings',
  describe: ({ payload }, { org }) => ({
    title: i18n._('Meeting: {title}', { title: isolate(payload.title) }),
    detail: joinFacts(meetingTime(payload, org.timezone), isolate(payload.place)),
  }),
};

export const stepWrite: Write<StepBody<Step>, { kind: Kind; targetId: string; title: string }> = {
  op: 'task-or-meeting-step',
  icon: 'checkmark-done-outline',
  path: (_, { kind, targetId }) => `/${kind}/${targetId}/status`,
  describe: ({ payload: { status, outcome }, local }) => ({
    title: isolate(local.title),
    detail: joinFacts(statusLook(status).label, outcome && isolate(outcome)),
  }),
};
