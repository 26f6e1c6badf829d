import { i18n } from '@lingui/core';
import { Divider, Text, Title } from '@mantine/core';
import { type LeaveOverview, yearOf } from '@workforce/core/leave';
import { LIMITS } from '@workforce/core/limits';
import { type ReactNode, useState } from 'react';
import { send, withQuery } from '../../api/client';
import { useRead, useToday } from '../../api/reads';
import { Form } from '../../form/form';
import { choice, number } from '../../form/inputs';
import { formatNumber, localName } from '../../locales/format';
import { formatLocale } from '../../locales/language';
import { Loaded } from '../../ui/loaded';

/** By leave type. Null stands for the type's own yearly days. */
type DaysByType = Record<string, number | null>;

function EntitlementsForm({ overview, year }: { overview: LeaveOverview; year: number }): ReactNode {
  const { userId, types, entitlements, balances } = overview;
  if (types.length === 0) return <Text c="dimmed">{i18n._('No leave types yet.')}</Text>;
  const ofType = (typeId: string) => (each: { leaveTypeId: string; year: number }) =>
    each.leaveTypeId === typeId && each.year === year;
  const stored: DaysByType = Object.fromEntries(
    types.map(({ id }) => [id, entitlements.find(ofType(id))?.entitled ?? null]),
  );

  async function save(values: DaysByType): Promise<void> {
    for (const [leaveTypeId, entitled] of Object.entries(values)) {
      if (entitled !== stored[leaveTypeId])
        await send('PUT', '/admin/entitlements', { userId, leaveTypeId, year, entitled });
    }
  }

  return (
    <Form
      initial={stored}
      fields={types.map((type) => {
        const { used = 0, pending = 0 } = balances.find(ofType(type.id)) ?? {};
        const figures = {
          days: formatNumber(type.yearlyDays),
          used: formatNumber(used),
          pending: formatNumber(pending),
        };
        return {
          name: type.id,
          label: localName(type),
          hint: i18n._('Leave it blank for the usual {days}. Used: {used}. Pending: {pending}.', figures),
          optional: true,
          input: number(0, LIMITS.rangeDays, 0.5),
        };
      })}
      action={i18n._('Save leave days')}
      submit={save}
      savedText={i18n._('Saved.')}
    />
  );
}

export function Entitlements({ userId }: { userId: string }): ReactNode {
  const thisYear = yearOf(useToday());
  const [year, setYear] = useState(thisYear);
  const read = useRead<LeaveOverview>(withQuery('/admin/entitlements', { userId, year }));
  const years = [thisYear - 1, thisYear, thisYear + 1].map((each) => ({
    value: String(each),
    label: each.toLocaleString(formatLocale(), { useGrouping: false }),
  }));
  return (
    <>
      <Divider />
      <Title order={2}>{i18n._('Leave days')}</Title>
      {choice(years).control({
        label: i18n._('Year'),
        value: String(year),
        onChange: (chosen) => setYear(Number(chosen)),
      })}
      <Loaded read={read}>
        {(overview) => <EntitlementsForm key={year} overview={overview} year={year} />}
      </Loaded>
    </>
  );
}
