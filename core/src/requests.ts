import type { WriteBody } from './api';
import type { Instant, IsoDate } from './dates';
import type { Role } from './organisation';

export const REQUEST_KINDS = ['leave', 'correction', 'form', 'other'] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];

export type RequestStatus = 'pending' | 'approved' | 'rejected' | 'cancelled';

export const DECISIONS = ['approved', 'rejected'] as const;
export type Decision = (typeof DECISIONS)[number];

export const MAX_CHAIN_LEVELS = 10;

/** Names a role or a person, never both. */
export interface ChainLevel {
  level: number;
  approverRole?: Role | null;
  approverId?: string | null;
}

export interface ApprovalChain {
  id: string;
  kind: RequestKind;
  levels: ChainLevel[];
}

export interface ApprovalStep {
  id: string;
  requestKind: RequestKind;
  requestId: string;
  level: number;
  /** Null on a level that yielded nobody, and on the admins' step until one of them decides. */
  approverId: string | null;
  approverName: string | null;
  approverRole: Role | null;
  /** No level was left, so any admin decides. */
  toAdmin: boolean;
  decision: Decision | 'waiting' | 'skipped';
  comment: string | null;
  decidedAt: Instant | null;
}

export interface LeaveContent {
  kind: 'leave';
  leaveTypeId: string;
  name_en: string;
  name_ar: string;
  start: IsoDate;
  end: IsoDate;
  halfDay: boolean;
  days: number;
  daysByYear: Record<string, number>;
  reason: string;
}

export interface CorrectionContent {
  kind: 'correction';
  date: IsoDate;
  proposedIn: Instant | null;
  proposedOut: Instant | null;
  /** The day's first `in` and last `out` when the correction was requested. */
  recordedIn: Instant | null;
  recordedOut: Instant | null;
  reason: string;
}

export interface FormContent {
  kind: 'form';
  title: string;
  title_ar: string | null;
}

export interface OtherContent {
  kind: 'other';
  title: string;
  note: string;
}

/** What is asked for. It never changes once it is sent. */
export type RequestContent = LeaveContent | CorrectionContent | FormContent | OtherContent;

export interface RequestState {
  id: string;
  userId: string;
  userName: string;
  status: RequestStatus;
  createdAt: Instant;
  /** When the status last changed. */
  closedAt: Instant | null;
  steps: ApprovalStep[];
}

export type AnyRequest = RequestState & RequestContent;
export type RequestOf<Kind extends RequestKind> = Extract<AnyRequest, { kind: Kind }>;

export interface PendingStep extends ApprovalStep {
  request: AnyRequest;
}

/** The reply of `GET /approvals` and `GET /admin/approvals`, oldest first. */
export interface PendingApprovals {
  pending: PendingStep[];
}

export interface DecisionBody extends WriteBody {
  decision: Decision;
  comment?: string | null;
}

export const lacksComment = ({ decision, comment }: Omit<DecisionBody, 'id'>): boolean =>
  decision === 'rejected' && !comment?.trim();

export function canCancel(request: AnyRequest, today: IsoDate): boolean {
  if (request.status === 'pending') return request.kind !== 'form';
  return request.status === 'approved' && request.kind === 'leave' && request.start > today;
}
