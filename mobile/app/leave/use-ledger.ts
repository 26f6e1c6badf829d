import type { LeaveLedger, LeaveOverview } from '@workforce/core/leave';
import { useWithUnsent } from '@/app/approvals/use-own-requests';
import { type ReadStatus, useRead } from '@/hooks/api/reads';
import { useConfig } from '@/hooks/auth/use-account';

export const LEAVE_PATH = '/leave';

/** Every year's leave, with unsent requests and cancellations counted in. */
export function useLedger(): { ledger: LeaveLedger; read: ReadStatus } {
  const { user } = useConfig();
  const read = useRead<LeaveOverview>(LEAVE_PATH);
  const { types = [], entitlements = [] } = read.data ?? {};
  const requests = useWithUnsent(read.data?.requests, read).filter((request) => request.kind === 'leave');
  return { ledger: { userId: user.id, types, entitlements, requests }, read };
}
