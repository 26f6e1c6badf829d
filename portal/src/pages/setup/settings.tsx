import { i18n } from '@lingui/core';
import { Paper } from '@mantine/core';
import { LIMITS } from '@workforce/core/limits';
import type { Org } from '@workforce/core/organisation';
import type { ReactNode } from 'react';
import { send } from '../../api/client';
import { useConfig } from '../../api/reads';
import type { Field } from '../../form/field';
import { Form } from '../../form/form';
import { choice, number, text, toggle, weekday, weekdays } from '../../form/inputs';
import { Page } from '../../ui/page';

function settingsFields(org: Org): Field<Org>[] {
  const zones = [...new Set([org.timezone, ...Intl.supportedValuesOf('timeZone')])].sort();
  return [
    { name: 'name', label: i18n._('Organisation name'), input: text() },
    {
      name: 'timezone',
      label: i18n._('Time zone'),
      hint: i18n._('Every day and time follows it, past ones too.'),
      input: choice(zones.map((zone) => ({ value: zone, label: zone }))),
    },
    {
      name: 'geofenceEnforced',
      label: i18n._('Refuse punches outside a site'),
      hint: i18n._('When this is off, they are saved and flagged.'),
      input: toggle,
    },
    { name: 'selfieRequired', label: i18n._('Require a selfie to clock in'), input: toggle },
    {
      name: 'selfieRetentionDays',
      label: i18n._('Days to keep selfies'),
      hint: i18n._('Older selfies are deleted for good. Leave it blank to keep them all.'),
      optional: true,
      input: number(1, 36_500),
    },
    { name: 'graceMin', label: i18n._('Minutes of grace before someone is late'), input: number(0, 240) },
    {
      name: 'maxShiftHours',
      label: i18n._('Longest stay, in hours'),
      hint: i18n._('A longer stay counts nothing, and its day shows as Open until someone settles it.'),
      input: number(1, LIMITS.maxShiftHours),
    },
    {
      name: 'weekend',
      label: i18n._('Weekend'),
      optional: true,
      input: weekdays,
      problem: ({ weekend }) => (weekend.length > 6 ? i18n._('Leave at least one working day.') : null),
    },
    { name: 'weekStart', label: i18n._('First day of the week'), input: weekday },
    {
      name: 'mapboxToken',
      label: i18n._('Mapbox token'),
      hint: i18n._('Optional. With it, phones fetch street maps from Mapbox.'),
      optional: true,
      input: text({ maxLength: 500 }),
      problem: ({ mapboxToken }) =>
        mapboxToken?.trim().startsWith('pk.') ? null : i18n._('Use a public token, which starts with “pk”.'),
    },
  ];
}

export function SettingsPage(): ReactNode {
  const { org } = useConfig();
  return (
    <Page title={i18n._('Settings')}>
      <Paper withBorder p="md" maw={640}>
        <Form
          initial={org}
          fields={settingsFields(org)}
          submit={(values) =>
            send('PUT', '/admin/org', { ...values, mapboxToken: values.mapboxToken?.trim() || null })
          }
          savedText={i18n._('Saved.')}
        />
      </Paper>
    </Page>
  );
}
