import type { Feature } from '../feature';
import { sampleSchedule } from './sample';
import { migrations } from './tables';

export const scheduleFeature: Feature = { migrations, sample: sampleSchedule };
