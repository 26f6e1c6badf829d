import type { Feature } from '../feature';
import { meetingRoutes } from './meetings';
import { sampleTasks } from './sample';
import { migrations } from './tables';
import { countUnfinishedTasks, taskRoutes } from './tasks';

export const tasksFeature: Feature = {
  migrations,
  sample: sampleTasks,
  counts: async ({ db, actor }) => ({ tasks: await countUnfinishedTasks(db, actor.id) }),
  routes(api) {
    taskRoutes(api);
    meetingRoutes(api);
  },
};
