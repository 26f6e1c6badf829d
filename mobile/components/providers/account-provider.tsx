import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccountContext, useController } from '@/hooks/auth/use-account';
import { useFeatures } from '@/hooks/use-features';
import type { Account } from '@/offline/account';
import { keepInSync } from './keep-in-sync';

// The pulse decides when to read again, and a query of the phone's own database needs no network.
const QUERY_DEFAULTS = { networkMode: 'always', retry: false, refetchOnWindowFocus: false } as const;

export function AccountProvider({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactElement {
  const controller = useController();
  const features = useFeatures();
  const [queries] = useState(() => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }));

  useEffect(() => {
    const stop = keepInSync({ controller, account, queries, features });
    return () => {
      stop();
      queries.clear();
    };
  }, [controller, account, queries, features]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </AccountContext>
  );
}
