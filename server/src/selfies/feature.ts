import type { Feature } from '../feature';

export const selfiesFeature: Feature = {};
