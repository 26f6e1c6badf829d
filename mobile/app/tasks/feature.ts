import { i18n } from '@lingui/core';
import type { Feature } from '@/hooks/use-features';
import { TasksScreen } from '.';
import { meetingWrite, stepWrite, taskWrite, TEAMMATES_PATH } from './writes';

declare module '@/hooks/use-routes' {
  interface Routes {
    tasks: undefined;
  }
}

export const tasksFeature: Feature = {
  screens: [{ name: 'tasks', getComponent: () => TasksScreen }],
  tiles: [
    {
      icon: 'checkbox-outline',
      label: () => i18n._('Tasks'),
      count: 'tasks',
      open: (navigator) => navigator.navigate('tasks'),
    },
  ],
  writes: [taskWrite, meetingWrite, stepWrite],
  refusals: {
    already_finished: () => i18n._('This was already completed or cancelled.'),
    assignee_disabled: () => i18n._('The assignee’s account is disabled.'),
    ends_before_start: () => i18n._('A meeting must end after it starts.'),
  },
  keepOffline: () => ['/tasks', '/meetings', TEAMMATES_PATH],
};
