import { useQueries, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Refusal } from '@workforce/core/api';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '@/hooks/auth/use-account';
import { useVisibility, useVisible } from '@/hooks/use-visible';
import type { Failure } from '@/offline/http';
import { ReadError, type Snapshot } from '@/offline/stored-reads';
import { usePhoneState } from '@/store';
import { readQuery } from './read-cache';

export interface ReadStatus {
  /** `offline` and `failed` mean that there is nothing to show. With stored data it is always `ready`. */
  state: 'loading' | 'ready' | 'offline' | 'failed';
  /** Why the data could not be brought up to date, if it could not. */
  problem: Failure | Refusal | null;
  fetchedAt: number | null;
  settledBefore: number;
  retry: () => void;
}

export interface Read<Data> extends ReadStatus {
  data: Data | undefined;
}

interface ReadOptions {
  /** Only for what other people change without touching this user's pulse, such as a crew's status. */
  pollMs?: number;
  /** The pulse reports every change to it, so age alone is no reason to fetch it again. */
  followsPulse?: boolean;
}

function toRead<Data>(
  fresh: UseQueryResult<Snapshot<Data>>,
  stored: UseQueryResult<Snapshot<Data> | null> | undefined,
  connected: boolean,
): Read<Data> {
  const error = fresh.error instanceof ReadError ? fresh.error : null;
  const problem = connected ? (error?.reason ?? null) : 'unreachable';
  // What the server now refuses to show is not shown from the phone's copy either.
  const snapshot = error?.isRefusal ? null : (fresh.data ?? stored?.data);
  const emptyBecause = problem === 'unreachable' ? 'offline' : 'failed';
  const emptyState = problem && !stored?.isPending ? emptyBecause : 'loading';
  return {
    data: snapshot?.data,
    state: snapshot ? 'ready' : emptyState,
    problem,
    fetchedAt: snapshot?.fetchedAt ?? null,
    settledBefore: snapshot?.settledBefore ?? 0,
    retry: () => void fresh.refetch(),
  };
}

/** Shows the phone's copy of each GET at once, and the server's when it comes. A hidden screen fetches nothing. */
export function useReads<Data>(
  paths: readonly string[],
  { pollMs, followsPulse }: ReadOptions = {},
): Read<Data>[] {
  const account = useAccount();
  const queries = useQueryClient();
  const { isVisible, subscribe } = useVisibility();
  const mayPoll = useVisible({ matters: !!pollMs });
  const connected = usePhoneState(({ sync }) => sync.connected);
  const mayFetch = (): boolean => connected && isVisible();
  const wanted = paths.map((path) => ({
    ...readQuery<Data>(account, path),
    ...(pollMs && { staleTime: 0 }),
    ...(followsPulse && { staleTime: Infinity }),
  }));
  const fresh = useQueries({
    queries: wanted.map((query) => ({ ...query, enabled: mayFetch, refetchInterval: mayPoll && pollMs })),
  });
  const notInMemory = paths.filter((_, index) => !fresh[index]?.data);
  const stored = useQueries({
    queries: notInMemory.map((path) => ({
      queryKey: ['stored', path],
      queryFn: () => account.reads.load<Data>(path),
      staleTime: Infinity,
    })),
  });

  const fetchStale = useEffectEvent(() => {
    if (mayFetch()) for (const query of wanted) void queries.prefetchQuery(query);
  });
  useEffect(() => subscribe(() => fetchStale()), [subscribe]);

  return fresh.map((query, index) =>
    toRead(query, stored[notInMemory.indexOf(paths[index] ?? '')], connected),
  );
}

/** With a null path it reads nothing, and stays `loading`. */
export function useRead<Data>(path: string | null, options?: ReadOptions): Read<Data> {
  const [read] = useReads<Data>(path === null ? [] : [path], options);
  return read ?? { ...combineReads([]), state: 'loading', data: undefined };
}

/** One status for several reads: ready only when all are, and as old as the oldest. */
export function combineReads(reads: readonly ReadStatus[]): ReadStatus {
  const ready = reads.filter(({ state }) => state === 'ready');
  const least = (values: number[]): number | null => (values.length > 0 ? Math.min(...values) : null);
  return {
    state: reads.find(({ state }) => state !== 'ready')?.state ?? 'ready',
    problem: reads.find(({ problem }) => problem)?.problem ?? null,
    fetchedAt: least(ready.map(({ fetchedAt }) => fetchedAt ?? 0)),
    settledBefore: least(ready.map(({ settledBefore }) => settledBefore)) ?? 0,
    retry: () => reads.forEach(({ retry }) => retry()),
  };
}

/** How many things of one kind wait for this user, as of the last pulse. */
export const useCount = (kind: string): number => usePhoneState(({ sync }) => sync.counts[kind] ?? 0);
