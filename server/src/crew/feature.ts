import type { Feature } from '../feature';

export const crewFeature: Feature = {};
