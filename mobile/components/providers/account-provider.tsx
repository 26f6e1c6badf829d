import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { RecentTimelineContext, useRecentTimeline } from '@/hooks/api/attendance';
import { AccountContext, useController } from '@/hooks/auth/use-account';
import { useFeatures } from '@/hooks/use-features';
import type { Account } from '@/offline/account';
import { keepInSync } from './keep-in-sync';

function RecentTimelineProvider({ children }: { children: ReactNode }): ReactElement {
  return <RecentTimelineContext value={useRecentTimeline()}>{children}</RecentTimelineContext>;
}

export function AccountProvider({
  account,
  children,
}: {
  account: Account;
  children: ReactNode;
}): ReactElement {
  const controller = useController();
  const features = useFeatures();
  const [queries] = useState(controller.queries);

  useEffect(() => {
    const stop = keepInSync({ controller, account, queries, features });
    return () => {
      stop();
      queries.clear();
    };
  }, [controller, account, queries, features]);

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queries}>
        <RecentTimelineProvider>{children}</RecentTimelineProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}
