import type { Feature } from '../feature';

export const visitsFeature: Feature = {};
