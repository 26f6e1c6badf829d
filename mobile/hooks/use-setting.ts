import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useAccount } from './auth/use-account';

/** A small value that this account keeps on the phone. It is undefined until it has been loaded. */
export function useSetting<Value>(
  key: string,
  fallback: Value,
): [Value | undefined, (value: Value) => Promise<void>] {
  const { settings } = useAccount();
  const queries = useQueryClient();
  const { data } = useQuery({
    queryKey: ['setting', key],
    queryFn: async () => ({ value: (await settings.get<Value>(key)) ?? fallback }),
    staleTime: Infinity,
  });
  const save = useCallback(
    (value: Value) => {
      queries.setQueryData(['setting', key], { value });
      return settings.set(key, value);
    },
    [queries, settings, key],
  );
  return [data?.value, save];
}
