import { i18n } from '@lingui/core';
import type { LeaveType } from '@workforce/core/leave';
import { LIMITS } from '@workforce/core/limits';
import type { ReactNode } from 'react';
import { number } from '../../form/inputs';
import { ResourcePage } from '../../form/resource-page';
import { formatNumber, localName } from '../../locales/format';
import { type NamedTwice, nameFields, NO_NAMES, withBothNames } from './named-twice';

export function LeaveTypesPage(): ReactNode {
  return (
    <ResourcePage<LeaveType, NamedTwice & { yearlyDays: number | null }>
      kind="leave-types"
      title={i18n._('Leave types')}
      about={i18n._(
        'Everyone gets these days each year. To give one person more or fewer, open them under People.',
      )}
      addLabel={i18n._('Add leave type')}
      empty={i18n._('No leave types yet.')}
      nameOf={localName}
      columns={[
        [i18n._('Name'), localName],
        [i18n._('Days a year'), (type) => formatNumber(type.yearlyDays)],
      ]}
      valuesOf={(type) => type ?? { ...NO_NAMES, yearlyDays: null }}
      fields={() => [
        ...nameFields(),
        { name: 'yearlyDays', label: i18n._('Days a year'), input: number(0, LIMITS.rangeDays, 0.5) },
      ]}
      bodyOf={withBothNames}
    />
  );
}
