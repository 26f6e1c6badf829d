import { i18n } from '@lingui/core';
import { type LeaveBalance, type LeaveType, remainingDays } from '@workforce/core/leave';
import type { ReactElement } from 'react';
import { Figures } from '@/components/ui/figures';
import { Card, Inline } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { colours } from '@/constants/theme';
import { formatNumber, localName } from '@/utils/format';

export function BalanceCard({ type, balance }: { type: LeaveType; balance: LeaveBalance }): ReactElement {
  return (
    <Card gap="sm">
      <Inline spread wrap>
        <Text weight="semibold">{localName(type)}</Text>
        <Caption>{i18n._('Days in {year}', { year: formatNumber(balance.year) })}</Caption>
      </Inline>
      <Figures
        figures={[
          { label: i18n._('Remaining'), value: formatNumber(remainingDays(balance)), colour: colours.hero },
          { label: i18n._('Used'), value: formatNumber(balance.used) },
          { label: i18n._('Pending'), value: formatNumber(balance.pending) },
          { label: i18n._('Entitled'), value: formatNumber(balance.entitled) },
        ]}
      />
    </Card>
  );
}
