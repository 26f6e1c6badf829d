import { i18n } from '@lingui/core';
import { compareText, groupInto } from '@workforce/core/collections';
import { balanceOf, type LeaveRequest, yearOf } from '@workforce/core/leave';
import type { ReactElement } from 'react';
import { OwnRequestList } from '@/app/approvals/_components/own-request-list';
import { useToday } from '@/hooks/auth/use-account';
import { formatNumber } from '@/utils/format';
import { BalanceCard } from './_components/balance-card';
import { LeaveSheet } from './_components/leave-sheet';
import { useLedger } from './use-ledger';

/** Latest first, under the year that each begins in. */
function underYears(requests: readonly LeaveRequest[]): (LeaveRequest | string)[] {
  const latestFirst = [...requests].sort((a, b) => compareText(b.start, a.start));
  const years = groupInto(latestFirst, ({ start }) => yearOf(start));
  return [...years].flatMap(([year, ofYear]) => [formatNumber(year), ...ofYear]);
}

export function LeaveScreen(): ReactElement {
  const { ledger, read } = useLedger();
  const year = yearOf(useToday());
  const hasTypes = ledger.types.length > 0;
  return (
    <OwnRequestList
      title={i18n._('Leave')}
      read={read}
      items={underYears(ledger.requests)}
      Form={hasTypes ? LeaveSheet : undefined}
      empty={{
        icon: 'airplane-outline',
        title: i18n._('No leave requests yet'),
        detail: hasTypes ? undefined : i18n._('Your administrator has not set up any leave types.'),
      }}
    >
      {ledger.types.map((type) => (
        <BalanceCard key={type.id} type={type} balance={balanceOf(ledger, type, year)} />
      ))}
    </OwnRequestList>
  );
}
