import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { indexById } from '@workforce/core/collections';
import type { IsoDate } from '@workforce/core/dates';
import type { AppConfig, User } from '@workforce/core/organisation';
import type { PeoplePage, SheetPerson } from '@workforce/core/timesheet';
import { dateInZone } from '@workforce/core/zone';
import { createContext, use, useMemo, useState } from 'react';
import { formatLocale } from '../locales/language';
import { RefusedCall, send, withQuery } from './client';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 5000,
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && !(error instanceof RefusedCall),
    },
    mutations: { networkMode: 'always' },
  },
});

/** One change can show on many pages, so after a save all that is on screen is read again. */
export const readAgain = (): void => void queryClient.invalidateQueries();

export function useRead<Reply, Data = Reply>(
  url: string,
  select?: (reply: Reply) => Data,
): UseQueryResult<Data> {
  return useQuery({ queryKey: [url], queryFn: () => send<Reply>('GET', url), select });
}

const itemsOf = <Item>({ items }: { items: Item[] }): Item[] => items;

export const useList = <Item>(kind: string): UseQueryResult<Item[]> =>
  useRead(`/admin/${kind}`, itemsOf<Item>);

export const ConfigContext = createContext<AppConfig | null>(null);

export function useConfig(): AppConfig {
  const config = use(ConfigContext);
  if (!config) throw new Error('The configuration is read only inside the signed-in shell.');
  return config;
}

export function useToday(): IsoDate {
  const [openedAt] = useState(Date.now);
  return dateInZone(openedAt, useConfig().org.timezone);
}

export function useNameOf(): (userId: string | null) => string {
  const { data } = useList<User>('users');
  return useMemo(() => {
    const people = indexById(data ?? []);
    return (userId) => people.get(userId ?? '')?.name ?? '';
  }, [data]);
}

/** Reads every page, so that the table can search and count over the whole organisation. */
export function useEveryone<Row extends SheetPerson>(
  path: string,
  query: object = {},
): UseQueryResult<Row[]> & { peopleSoFar: number } {
  const [peopleSoFar, setPeopleSoFar] = useState(0);
  const read = useQuery({
    queryKey: [path, query],
    refetchOnWindowFocus: false,
    async queryFn({ signal }) {
      const rows: Row[] = [];
      for (let after: string | null = ''; after !== null;) {
        signal.throwIfAborted();
        setPeopleSoFar(rows.length);
        const page: PeoplePage<Row> = await send('GET', withQuery(path, { ...query, after }));
        rows.push(...page.rows);
        after = page.next;
      }
      const { compare } = new Intl.Collator(formatLocale(), { numeric: true });
      return rows.sort((a, b) => compare(a.name, b.name));
    },
  });
  return { ...read, peopleSoFar };
}
