import type { Feature } from '../feature';
import { projectAdminRoutes } from './admin';
import { projectsFor } from './queries';
import { sampleProjects } from './sample';
import { migrations } from './tables';

export const projectsFeature: Feature = {
  migrations,
  sample: sampleProjects,
  routes(api) {
    api.read('/projects', { summary: 'List the projects you may punch into' }, ({ db, actor }) =>
      projectsFor(db, actor),
    );
    projectAdminRoutes(api);
  },
};
