import { type FetchQueryOptions, QueryClient } from '@tanstack/react-query';
import { HOUR_MS, MINUTE_MS } from '@workforce/core/dates';
import type { Account } from '@/offline/account';
import type { Snapshot } from '@/offline/stored-reads';

export const READ_KEY = 'read';
export const FRESH_MS = 5 * MINUTE_MS;

export function createQueries(): QueryClient {
  // The pulse decides when to read again, and a query of the phone's own database needs no network.
  const queries = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false } },
  });
  queries.setQueryDefaults([READ_KEY], { gcTime: 12 * HOUR_MS });
  return queries;
}

export function readQuery<Data>({ reads }: Account, path: string): FetchQueryOptions<Snapshot<Data>> {
  return { queryKey: [READ_KEY, path], queryFn: () => reads.fetch<Data>(path), staleTime: FRESH_MS };
}

/** Brings the phone's copies into memory, as stale, so that a screen has its data at its first render. */
export async function restoreReads(
  queries: QueryClient,
  { reads }: Account,
  paths: readonly string[],
): Promise<void> {
  const isUnasked = (path: string): boolean => !queries.getQueryState([READ_KEY, path]);
  // A screen that finds nothing in memory looks on the disk itself.
  const stored = await reads.loadEach(paths.filter(isUnasked)).catch(() => []);
  for (const [path, snapshot] of stored) {
    if (isUnasked(path)) queries.setQueryData([READ_KEY, path], snapshot, { updatedAt: 0 });
  }
}
