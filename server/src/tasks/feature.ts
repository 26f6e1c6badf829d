import type { Feature } from '../feature';

export const tasksFeature: Feature = {};
