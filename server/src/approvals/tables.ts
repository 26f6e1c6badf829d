import type { Instant } from '@workforce/core/dates';
import type { ApprovalStep, RequestKind, RequestStatus } from '@workforce/core/requests';
import { type Bit, mayReferTo, type Migrations, primaryKey, refersTo, required } from '../database/tables';

export interface RequestRow {
  id: string;
  kind: RequestKind;
  userId: string;
  status: RequestStatus;
  /** JSON. */
  content: string;
  createdAt: Instant;
  closedAt: Instant | null;
}

/** Keeps its level's role or person, so a later change to the chain leaves the request alone. */
export interface StepRow extends Omit<ApprovalStep, 'requestKind' | 'approverName' | 'toAdmin'> {
  namedApproverId: string | null;
  toAdmin: Bit;
  /** It waits, and every earlier level is passed. */
  due: Bit;
}

declare module '../database/tables' {
  interface Tables {
    requests: RequestRow;
    approvalSteps: StepRow;
    /** `levels` is JSON. */
    approvalChains: { id: string; kind: RequestKind; levels: string };
  }
}

const INDEXES = [
  ['requests_by_person', 'requests', ['userId', 'kind', 'createdAt']],
  ['requests_by_status', 'requests', ['userId', 'status']],
  ['steps_by_request', 'approvalSteps', ['requestId', 'level']],
  ['steps_by_approver', 'approvalSteps', ['approverId', 'due']],
  ['steps_by_named_approver', 'approvalSteps', ['namedApproverId']],
] as const;

export const migrations: Migrations = {
  '0400-approvals': {
    async up(db) {
      await db.schema
        .createTable('approvalChains')
        .addColumn('id', 'text', primaryKey)
        .addColumn('kind', 'text', (column) => column.notNull().unique())
        .addColumn('levels', 'text', required)
        .execute();
      await db.schema
        .createTable('requests')
        .addColumn('id', 'text', primaryKey)
        .addColumn('kind', 'text', required)
        .addColumn('userId', 'text', refersTo('users'))
        .addColumn('status', 'text', required)
        .addColumn('content', 'text', required)
        .addColumn('createdAt', 'text', required)
        .addColumn('closedAt', 'text')
        .execute();
      await db.schema
        .createTable('approvalSteps')
        .addColumn('id', 'text', primaryKey)
        .addColumn('requestId', 'text', refersTo('requests'))
        .addColumn('level', 'integer', required)
        .addColumn('approverRole', 'text')
        .addColumn('namedApproverId', 'text')
        .addColumn('approverId', 'text', mayReferTo('users'))
        .addColumn('toAdmin', 'integer', required)
        .addColumn('due', 'integer', required)
        .addColumn('decision', 'text', required)
        .addColumn('comment', 'text')
        .addColumn('decidedAt', 'text')
        .execute();
      for (const [name, table, columns] of INDEXES) {
        await db.schema
          .createIndex(name)
          .on(table)
          .columns([...columns])
          .execute();
      }
    },
  },
};
