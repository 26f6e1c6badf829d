import type { Person } from './organisation';

/** The reply of `GET /reports`. */
export interface Reports {
  people: Person[];
  /** Disabled reports whose last days may still need a manual punch. */
  leavers: Person[];
}
