import type { Feature } from '../feature';

export const pingsFeature: Feature = {};
