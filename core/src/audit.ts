import type { Instant, IsoDate } from './dates';
import type { Person } from './organisation';
import type { Punch } from './punch';

/** `delete` is a void: the punch stops counting, and stays. */
export type AuditAction = 'create' | 'edit' | 'delete';

export interface AuditEntry {
  id: string;
  /** Its place in the organisation's one chain, from 1. */
  seq: number;
  punchId: string;
  /** Whose punch it is. */
  userId: string;
  actorId: string;
  /** The names as they were at the time. */
  userName: string;
  actorName: string;
  action: AuditAction;
  before: Punch | null;
  after: Punch;
  reason: string | null;
  /** When the actor's phone says the change was made. */
  phoneAt: Instant | null;
  /** When the server stored it. */
  at: Instant;
  hash: string;
}

/** The dates are those on which the changes were stored. */
export interface AuditFilter {
  userId?: string;
  actorId?: string;
  punchId?: string;
  from?: IsoDate;
  to?: IsoDate;
}

/** The reply of `GET /audit`, newest first. */
export interface AuditPage {
  entries: AuditEntry[];
  /** Pass it as `before` for the next page. Null on the last. */
  next: number | null;
}

/** The reply of `GET /audit/unseen`: changes that others made to the caller's hours, newest first. */
export interface UnseenChanges {
  count: number;
  entries: AuditEntry[];
}

/** The reply of `GET /audit/people`: whom the caller can filter the trail by. */
export interface AuditPeople {
  people: Person[];
  actors: Person[];
}
