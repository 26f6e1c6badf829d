import { i18n } from '@lingui/core';
import type { Feature } from '@/hooks/use-features';
import { ProjectsScreen } from '.';
import { ActiveProject } from './_components/active-project';
import { PunchProject } from './_components/punch-project';
import { PROJECTS_PATH } from './use-projects';

declare module '@/hooks/use-routes' {
  interface Routes {
    projects: undefined;
  }
}

export const projectsFeature: Feature = {
  screens: [{ name: 'projects', getComponent: () => ProjectsScreen }],
  tiles: [
    {
      icon: 'briefcase-outline',
      label: () => i18n._('Projects'),
      open: (navigator) => navigator.navigate('projects'),
    },
  ],
  refusals: {
    project_unavailable: () =>
      i18n._('This project is closed, or not assigned to you. Punch in again without it.'),
  },
  slots: { dashboard: ActiveProject, punch: PunchProject },
  keepOffline: () => [PROJECTS_PATH],
  isReadAtStart: true,
};
