import { groupInto, inChunks } from '@workforce/core/collections';
import type { AnyRequest, ApprovalStep, RequestContent, RequestStatus } from '@workforce/core/requests';
import type { SelectQueryBuilder } from 'kysely';
import { type Db, ROWS_PER_INSERT, type Tables } from '../database/tables';
import { notFound } from '../http/refusal';

export type RequestsQuery = SelectQueryBuilder<Tables, 'requests', object>;

async function loadSteps(db: Db, requestIds: readonly string[]): Promise<ApprovalStep[]> {
  const steps: ApprovalStep[] = [];
  for (const ids of inChunks(requestIds, ROWS_PER_INSERT)) {
    const rows = await db
      .selectFrom('approvalSteps')
      .innerJoin('requests', 'requests.id', 'approvalSteps.requestId')
      .leftJoin('users', 'users.id', 'approvalSteps.approverId')
      .select(['approvalSteps.id', 'requests.kind as requestKind', 'requestId', 'level', 'toAdmin'])
      .select(['approverId', 'users.name as approverName', 'approverRole'])
      .select(['decision', 'comment', 'decidedAt'])
      .where('requestId', 'in', ids)
      .orderBy('level')
      .execute();
    steps.push(...rows.map((row) => ({ ...row, toAdmin: row.toAdmin === 1 })));
  }
  return steps;
}

/** The requests that `narrow` picks, each with its steps. It does no authorisation. */
export async function loadRequests(
  db: Db,
  narrow: (requests: RequestsQuery) => RequestsQuery,
): Promise<AnyRequest[]> {
  const rows = await narrow(db.selectFrom('requests'))
    .innerJoin('users', 'users.id', 'requests.userId')
    .select(['requests.id', 'userId', 'users.name as userName', 'status', 'createdAt', 'closedAt', 'content'])
    .execute();
  const ids = rows.map(({ id }) => id);
  const steps = groupInto(await loadSteps(db, ids), ({ requestId }) => requestId);
  return rows.map(({ content, ...state }) => ({
    ...(JSON.parse(content) as RequestContent),
    ...state,
    steps: steps.get(state.id) ?? [],
  }));
}

export async function loadRequest(db: Db, id: string): Promise<AnyRequest> {
  const [request] = await loadRequests(db, (requests) => requests.where('requests.id', '=', id));
  if (!request) throw notFound('request');
  return request;
}

/** An id that started no approval is missing from the map. */
export async function requestStatuses(db: Db, ids: readonly string[]): Promise<Map<string, RequestStatus>> {
  const statuses = new Map<string, RequestStatus>();
  for (const chunk of inChunks(ids, ROWS_PER_INSERT)) {
    const rows = await db.selectFrom('requests').select(['id', 'status']).where('id', 'in', chunk).execute();
    for (const { id, status } of rows) statuses.set(id, status);
  }
  return statuses;
}

/** Whether the person holds a level of the request, and so may read what it asks for. */
export async function isApproverOf(db: Db, userId: string, requestId: string): Promise<boolean> {
  const step = await db
    .selectFrom('approvalSteps')
    .select('id')
    .where('requestId', '=', requestId)
    .where('approverId', '=', userId)
    .executeTakeFirst();
  return step !== undefined;
}
