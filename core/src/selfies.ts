import type { WriteBody } from './api';
import { compareText } from './collections';
import type { Instant } from './dates';
import type { Person } from './organisation';
import type { Punch } from './punch';

/** The most that one list holds, and that one verdict covers. */
export const SELFIES_PER_CALL = 500;

export const VERDICTS = ['accepted', 'disputed'] as const;
export type Verdict = (typeof VERDICTS)[number];

export interface Review {
  verdict: Verdict;
  reason: string | null;
  reviewer: Person;
  at: Instant;
}

/** A clock-in to be looked at: one with a selfie, or one that should have had it. */
export interface Selfie extends Pick<Punch, 'at' | 'siteId' | 'distanceM' | 'flags' | 'receivedAt'> {
  punchId: string;
  person: Person;
  fileId: string | null;
  /** The person's latest accepted selfie, other than this one. */
  reference: { fileId: string; at: Instant } | null;
  review: Review | null;
}

export interface SelfieList {
  selfies: Selfie[];
  /** More than the list holds, when it was cut at `SELFIES_PER_CALL`. */
  total: number;
}

/** The body of `POST /selfies/verdicts`. */
export interface VerdictBody extends WriteBody {
  punchIds: string[];
  verdict: Verdict;
  reason?: string | null;
  /** The reviewer has seen the standing verdict, and means to replace it. */
  revise?: boolean;
}

export interface VerdictReply {
  decided: string[];
  skipped: { punchId: string; code: 'forbidden' | 'already_reviewed' }[];
}

/** A dispute always stands. An acceptance made without sight of one, say offline, does not wipe it out. */
export function verdictApplies(
  standing: Verdict | null,
  { verdict, revise }: Pick<VerdictBody, 'verdict' | 'revise'>,
): boolean {
  return standing === null || verdict === 'disputed' || !!revise;
}

export const isFlagged = ({ flags }: Pick<Selfie, 'flags'>): boolean => flags.length > 0;

/** Flagged first, then newest first. */
export function inReviewOrder(a: Selfie, b: Selfie): number {
  return Number(isFlagged(b)) - Number(isFlagged(a)) || compareText(b.at, a.at);
}
