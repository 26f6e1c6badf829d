import type { Feature } from '@/hooks/use-features';

export const pingsFeature: Feature = {};
