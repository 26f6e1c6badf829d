import { randomUUID } from 'node:crypto';
import { DECISIONS, type PendingApprovals, REQUEST_KINDS } from '@workforce/core/requests';
import { z } from 'zod';
import type { SampleContext } from '../demo/cast';
import type { Feature } from '../feature';
import type { Api } from '../http/api';
import { idParams, name, note, uuid } from '../http/fields';
import { chainRoutes, saveChain } from './chains';
import { decideStep } from './decide';
import { cancelRequest, startApproval } from './engine';
import { countPending, pendingFor, pendingForAdmin } from './pending';
import { loadRequests } from './queries';
import { migrations } from './tables';

const MAX_LISTED = 200;

const decisionRoute = {
  summary: 'Approve or reject a step',
  params: z.object({ stepId: uuid }),
  body: z.object({ id: uuid, decision: z.enum(DECISIONS), comment: note.nullish() }),
};

function approverRoutes(api: Api): void {
  const lists = [
    ['/approvals', 'List the steps that you can decide now', pendingFor],
    ['/admin/approvals', 'List the requests that fell to the admins', pendingForAdmin],
  ] as const;
  for (const [url, summary, list] of lists) {
    api.read(url, { summary }, async (context): Promise<PendingApprovals> => ({
      pending: await list(context),
    }));
    api.write(`${url}/:stepId/decision`, decisionRoute, (context) =>
      decideStep(context, context.params.stepId, context.body),
    );
  }
}

function requesterRoutes(api: Api): void {
  const listRoute = {
    summary: 'List your newest requests: those of one kind, or all but leave',
    query: z.object({ kind: z.enum(REQUEST_KINDS).optional() }),
  };
  api.read('/requests', listRoute, async ({ db, actor, query }) => ({
    requests: await loadRequests(db, (all) =>
      all
        .where('userId', '=', actor.id)
        .where('kind', query.kind ? '=' : '!=', query.kind ?? 'leave')
        .orderBy('createdAt', 'desc')
        .limit(MAX_LISTED),
    ),
  }));

  const otherRoute = {
    summary: 'Make a request with a title and a note',
    body: z.object({ id: uuid, title: name, note: note.default('') }),
  };
  api.write('/requests', otherRoute, (context) => {
    const { id, ...content } = context.body;
    return startApproval(context, { kind: 'other', requestId: id, ...content });
  });

  const cancelRoute = { summary: 'Cancel your request', params: idParams, body: idParams };
  for (const url of ['/requests/:id/cancel', '/leave/:id/cancel']) {
    api.write(url, cancelRoute, (context) => cancelRequest(context, context.params.id));
  }
}

async function sampleChains({ db }: SampleContext): Promise<void> {
  const supervisor = { level: 1, approverRole: 'supervisor' } as const;
  const manager = { level: 2, approverRole: 'manager' } as const;
  await saveChain(db, { id: randomUUID(), kind: 'leave', levels: [supervisor, manager] });
  await saveChain(db, { id: randomUUID(), kind: 'correction', levels: [supervisor] });
  await saveChain(db, { id: randomUUID(), kind: 'other', levels: [supervisor, manager] });
}

export const approvalsFeature: Feature = {
  migrations,
  sample: sampleChains,
  counts: async (context) => ({ approvals: await countPending(context) }),
  routes(api) {
    approverRoutes(api);
    requesterRoutes(api);
    chainRoutes(api);
  },
};
