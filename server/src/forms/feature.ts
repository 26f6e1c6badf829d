import type { Feature } from '../feature';

export const formsFeature: Feature = {};
