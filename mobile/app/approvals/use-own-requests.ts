import { compareText, indexById } from '@workforce/core/collections';
import { toInstant } from '@workforce/core/dates';
import type { Person } from '@workforce/core/organisation';
import type { AnyRequest } from '@workforce/core/requests';
import { useMemo } from 'react';
import { type Read, type ReadStatus, useRead } from '@/hooks/api/reads';
import { isItemOf, useUnreflected } from '@/hooks/api/writes';
import { useConfig } from '@/hooks/auth/use-account';
import type { OutboxItem } from '@/offline/outbox';
import { cancelWrite, requestWrite } from './writes';

export const REQUESTS_PATH = '/requests';

/** `queued` while the request, or its cancellation, is only on the phone. */
export type OwnRequest = AnyRequest & { queued?: boolean };

function withUnsent(stored: readonly AnyRequest[], items: readonly OutboxItem[], user: Person): OwnRequest[] {
  const requests = indexById<OwnRequest>(stored);
  for (const item of items) {
    if (isItemOf(requestWrite, item) && !requests.has(item.id)) {
      const { id, local } = item;
      const owner = { userId: user.id, userName: user.name };
      const state = { id, ...owner, createdAt: toInstant(item.createdAt), closedAt: null, steps: [] };
      requests.set(
        id,
        item.state === 'sent' ? item.answer : { ...local, ...state, status: 'pending', queued: true },
      );
    } else if (isItemOf(cancelWrite, item)) {
      const request = requests.get(item.local.id);
      if (item.state === 'sent') requests.set(item.local.id, item.answer);
      else if (request) requests.set(request.id, { ...request, status: 'cancelled', queued: true });
    }
  }
  return [...requests.values()].sort((a, b) => compareText(b.createdAt, a.createdAt));
}

/** The stored requests with the unsent ones of every kind, newest first. */
export function useWithUnsent(stored: readonly AnyRequest[] | undefined, read: ReadStatus): OwnRequest[] {
  const { user } = useConfig();
  const items = useUnreflected(read);
  return useMemo(() => withUnsent(stored ?? [], items, user), [stored, items, user]);
}

/** All but leave, which has its own screen. */
export function useOwnRequests(): Read<unknown> & { requests: OwnRequest[] } {
  const read = useRead<{ requests: AnyRequest[] }>(REQUESTS_PATH);
  const requests = useWithUnsent(read.data?.requests, read);
  return { ...read, requests: requests.filter(({ kind }) => kind !== 'leave') };
}
