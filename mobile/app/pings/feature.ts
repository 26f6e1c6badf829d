import type { Feature } from '@/hooks/use-features';
import { Pinger } from './_components/pinger';
import { SharingNote } from './_components/sharing-note';

export const pingsFeature: Feature = { slots: { overlay: Pinger, dashboard: SharingNote } };
