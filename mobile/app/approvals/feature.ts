import type { Feature } from '@/hooks/use-features';

export const approvalsFeature: Feature = {};
