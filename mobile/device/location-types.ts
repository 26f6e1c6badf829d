import type { Position } from '@workforce/core/punch';

export type LocationAccess = 'granted' | 'denied' | 'approximate' | 'off';

export interface Reading extends Position {
  /** By the location provider's clock, which need not be the phone's. */
  timestamp: number;
  mocked: boolean;
}
