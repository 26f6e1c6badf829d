import type { Feature } from '../feature';
import { holidayRoutes } from './holidays';
import { scheduleReads } from './reads';
import { sampleSchedule } from './sample';
import { migrations } from './tables';
import { scheduleWrites } from './writes';

export const scheduleFeature: Feature = {
  migrations,
  routes(api) {
    scheduleReads(api);
    scheduleWrites(api);
    holidayRoutes(api);
  },
  sample: sampleSchedule,
};
